import {formatByteSize, formatCount, formatRecentDate} from '../format';

export default {
  subtitle: 'Matters on your firm’s server',
  summary: count => `${formatCount(count, 'matter')} on your firm’s server`,
  loading: 'Asking your firm’s server',
  refresh: 'Refresh',
  emptyTitle: 'Nothing to download',
  empty: 'Your firm has not shared a matter with you yet.',
  offlineTitle: 'You are offline',
  offline:
    'Downloading needs a connection. The matters on this tablet work without one.',
  listFailedTitle: 'The list could not be loaded',
  signInTitle: 'Sign in to see your firm’s matters',
  showMatters: 'Go to Matters',

  encrypted: 'Encrypted',
  details: ({revision, sizeBytes, updatedAt}) =>
    `Revision ${revision} · ${formatByteSize(sizeBytes)} · ${formatRecentDate(updatedAt)}`,
  onTablet: 'On this tablet',
  updateAvailable: 'Update available',
  storedRevision: revision =>
    `Update available · this tablet has revision ${revision}`,
  progressLabel: title => `Download of ${title}`,
  byteProgress: (receivedBytes, totalBytes) =>
    `${formatByteSize(receivedBytes)} of ${formatByteSize(totalBytes)}`,
  /** By download status. */
  statuses: {
    running: 'Downloading',
    verifying: 'Checking the download',
    waiting: 'Waiting for a connection',
    stopped: 'Stopped',
  },
  ready: 'Downloaded and checked, ready to import',
  readyBanner: title => `${title} is downloaded and ready to import.`,

  download: 'Download',
  update: 'Update',
  downloadUpdate: 'Download update',
  resume: 'Resume',
  discard: 'Discard',
  import: 'Import',
  open: 'Open',
  actionLabel: (action, title) => `${action}: ${title}`,
  discardTitle: 'Discard this download?',
  discardMessage: byteCount =>
    `You would have to download ${formatByteSize(byteCount)} again. The matters on this tablet stay as they are.`,

  /** By `error.code`. */
  failures: {
    CORRUPT: () =>
      'The download was damaged and has been deleted. Download it again.',
    DISK_FULL: ({requiredBytes, freeBytes} = {}) =>
      requiredBytes
        ? `Not enough storage. Downloading and unpacking need ${formatByteSize(requiredBytes)}, and ${formatByteSize(freeBytes)} is free.`
        : 'This tablet ran out of storage. Free some space and try again.',
    REVISION_CHANGED: () =>
      'A new revision was published during the download. Try again to download that one.',
    matter_not_found: () =>
      'This matter is no longer available to you. Ask your firm’s administrator.',
  },
  unexpectedFailure: 'The download did not finish. Try again.',
  discardFailed: 'The download’s files could not be removed.',
  restoreFailed: 'Your unfinished downloads could not be read.',
};
