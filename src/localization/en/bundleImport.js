import {formatList} from 'domain/formatList';
import {formatByteSize, formatCount, formatNumber} from '../format';

const UNREADABLE_TITLE = 'Bundle could not be read';
const COPY_ADVICE = 'Ask for a new copy of the bundle.';
const MAX_LISTED_NAMES = 30;

const describeUnreadable = message => ({title: UNREADABLE_TITLE, message});
const describeExcess = message => ({
  title: 'This bundle is too large',
  message: `${message} Ask for it to be split into several matters.`,
});

export default {
  pickFailed: 'The file could not be opened.',
  importing: 'Importing a bundle',
  newMatter: 'New matter',
  update: 'Update to a matter on this tablet',
  revision: revision => `revision ${revision}`,
  steps: {
    read: {active: 'Reading the file', done: 'File read'},
    decrypt: {active: 'Decrypting', done: 'Decrypted', total: formatByteSize},
    unpack: {active: 'Unpacking', done: 'Unpacked', total: formatByteSize},
    verify: {
      active: 'Checking every exhibit',
      done: 'Every exhibit checked',
      total: count => formatCount(count, 'document'),
    },
    index: {
      active: 'Preparing search',
      done: 'Search prepared',
      total: count => formatCount(count, 'page'),
    },
  },
  progress: (completed, total) => `${completed} of ${total}`,
  cancelling: 'Cancelling',
  changeCounts: {
    added: count => (count === 1 ? 'new exhibit' : 'new exhibits'),
    replaced: () => 'replaced',
    withdrawn: () => 'withdrawn',
  },
  contentCounts: {
    exhibitCount: count => (count === 1 ? 'exhibit' : 'exhibits'),
    briefCount: count => (count === 1 ? 'brief' : 'briefs'),
    pageCount: count => (count === 1 ? 'page' : 'pages'),
  },
  changeHeadings: {
    added: 'New',
    replaced: 'Replaced',
    withdrawn: 'Withdrawn',
    retitled: 'New title or date',
  },
  changeNotes: {
    replaced:
      'Markings on the earlier version are not presented until you confirm them.',
    withdrawn: 'An exhibit with your work on it stays, labelled as withdrawn.',
  },
  names: names =>
    names.length > MAX_LISTED_NAMES
      ? `${names.slice(0, MAX_LISTED_NAMES).join(', ')} and ${formatNumber(names.length - MAX_LISTED_NAMES)} more`
      : formatList(names),
  workKept: 'Your notes, markings and hearing list are kept.',
  outcomes: {
    imported: 'Bundle imported',
    updated: 'Matter updated',
    unchanged: 'Already on this tablet',
  },
  ready: 'Checked, and ready without a connection.',
  unchanged: 'This is the bundle you already have. Nothing has changed.',
  openMatter: 'Open matter',
  sameRevision: revision =>
    `This tablet already has revision ${revision}, with different contents. Replace it only if this file is the right one.`,
  sameDocuments:
    'The documents are the same. The matter’s details, parties or links differ.',
  keepCurrent: 'Keep current',
  replace: 'Replace',
  passphraseTitle: 'This bundle is encrypted',
  passphraseMessage:
    'Enter the passphrase from the person who prepared it. It never leaves this tablet.',
  passphrase: 'Passphrase',
  showPassphrase: 'Show passphrase',
  hidePassphrase: 'Hide passphrase',
  wrongPassphrase: 'That passphrase is wrong. Check it and try again.',
  unlock: 'Unlock',
  signInTitle: 'Sign in to import this bundle',
  signInMessage:
    'A matter belongs to your account. The bundle will be imported as soon as you have signed in.',
  signIn: 'Sign in',
  nothingChanged: 'Nothing on this tablet has changed.',
  chooseAnother: 'Choose another file',

  unreadableTitle: UNREADABLE_TITLE,
  unexpectedFailure: () => ({
    title: 'The import did not finish',
    message: 'The tablet could not read the file or save its contents.',
    canRetry: true,
  }),
  /** By `error.code`. */
  failures: {
    CORRUPT_ARCHIVE: () =>
      describeUnreadable(
        `The file is damaged, incomplete or not a bundle. ${COPY_ADVICE}`,
      ),
    DAMAGED_ENCRYPTION: () =>
      describeUnreadable(
        `The encrypted file is damaged or incomplete. ${COPY_ADVICE}`,
      ),
    EMPTY_FILE: () => describeUnreadable(`The file is empty. ${COPY_ADVICE}`),
    HASH_MISMATCH: ({documentName}) =>
      describeUnreadable(
        `${documentName} has been damaged or altered since the bundle was made. ${COPY_ADVICE}`,
      ),
    INVALID: ({message}) => describeUnreadable(`${message} ${COPY_ADVICE}`),
    INVALID_JSON: ({entryName}) =>
      describeUnreadable(`Its ${entryName} is damaged. ${COPY_ADVICE}`),
    MISSING_ENTRY: ({documentName}) =>
      describeUnreadable(
        `${documentName} is listed but missing from the file. ${COPY_ADVICE}`,
      ),
    NOT_A_BUNDLE: () =>
      describeUnreadable(
        'This is a ZIP file, but not a bundle. Bundles are made with the Adduce desktop companion.',
      ),
    UNSAFE_PATH: () =>
      describeUnreadable(
        `The file tries to write outside the bundle, so it was not opened. ${COPY_ADVICE}`,
      ),
    UNSUPPORTED_ENCRYPTION: () =>
      describeUnreadable(
        'The file is encrypted in a way that Adduce does not open. Ask for one encrypted with the desktop companion.',
      ),
    WRONG_MATTER: () =>
      describeUnreadable(
        'The server sent the bundle of a different matter. Tell your firm’s administrator.',
      ),
    NEWER_FORMAT: () => ({
      title: 'Update Adduce to open this bundle',
      message:
        'It was made with a newer desktop companion. Update the app, then import it again.',
    }),
    OLDER_REVISION: ({title, revision, storedRevision}) => ({
      title: 'This bundle is out of date',
      message: `It is revision ${revision} of ${title}, and this tablet already has revision ${storedRevision}.`,
    }),
    LIMIT_EXCEEDED: ({message}) => describeExcess(message),
    TOO_LARGE: ({byteCount, limit, entryName}) =>
      describeExcess(
        `${entryName ? `Its ${entryName}` : 'It'} is ${formatByteSize(byteCount)}; the limit is ${formatByteSize(limit)}.`,
      ),
    DISK_FULL: ({requiredBytes, freeBytes}) => ({
      title: 'Not enough storage',
      message: requiredBytes
        ? `The import needs ${formatByteSize(requiredBytes)} while it runs, and ${formatByteSize(freeBytes)} is free. Free some space and try again.`
        : 'This tablet ran out of storage. Free some space and try again.',
      canRetry: true,
    }),
  },
};
