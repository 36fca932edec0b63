import {formatList} from 'domain/formatList';
import {formatCount, formatRecentDate} from '../format';

const WORK_KEPT = 'Your changes are kept on this tablet.';

function describeEarlierWork({markingCount, noteCount}) {
  const parts = [
    markingCount > 0 && formatCount(markingCount, 'marking'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ].filter(Boolean);
  return parts.length > 0
    ? `Your earlier work is sent too: ${formatList(parts)}.`
    : 'You have no earlier markings or notes to send.';
}

export default {
  switchLabel: 'Share with the team',
  switchHelp:
    'You and your colleagues see each other’s markings and notes, through your firm’s server.',
  start: 'Share with the team',
  stop: 'Stop sharing',
  syncNow: 'Sync now',
  confirmTitle: 'Share your markings and notes?',
  confirmMessage:
    'Every colleague on this matter will see them, with your name, and you will see theirs. Hearing lists and the clock stay on this tablet.',
  earlierWork: describeEarlierWork,
  encrypted:
    'Your work is encrypted before it is sent. The server cannot read it.',
  confirm: 'Start sharing',
  stopped: 'Sharing is off. Colleagues keep what you have already shared.',
  changeFailed: 'Sharing could not be changed.',
  queueReadFailed: 'The changes waiting to be shared could not be counted.',

  /** By sync state. */
  states: {
    off: () => 'This tablet only',
    synced: () => 'Synced',
    syncing: () => 'Syncing',
    offline: () => 'Offline',
    waiting: count => `${formatCount(count, 'change')} waiting`,
    refused: count =>
      count > 0 ? `${formatCount(count, 'change')} not shared` : 'Not syncing',
  },
  lastSynced: timestamp => `Last sync: ${formatRecentDate(timestamp)}`,

  /** By `error.code`. */
  problems: {
    DISK_FULL: 'This tablet is out of storage. Free some space to sync.',
    KEY_MISSING:
      'This matter’s encryption key is missing, so nothing is sent. Import or download its bundle again to restore the key.',
    RECORDS_REFUSED: `The server refused some changes. ${WORK_KEPT} Tell your firm’s administrator.`,
    REVISION_ENCRYPTED:
      'This matter is now encrypted on the server. Download its update to go on sharing.',
    UNEXPECTED_RESPONSE: `The answer did not come from your firm’s server. This Wi-Fi may want you to log in. ${WORK_KEPT}`,
    matter_not_found: `You are not a member of this matter on the server. Ask your firm’s administrator to add you. ${WORK_KEPT}`,
    unauthorized: `Sign in again to sync. ${WORK_KEPT}`,
  },
  unexpectedProblem: `The sync failed, and will be tried again. ${WORK_KEPT}`,
};
