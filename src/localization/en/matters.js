import {formatList} from 'domain/formatList';
import {formatByteSize, formatCount} from '../format';

const LOCAL_WORK_NOUNS = {
  markingCount: 'marking',
  noteCount: 'note',
  stopCount: 'hearing list stop',
  clockRunCount: 'clock run',
  addedDocumentCount: 'added document',
};

export default {
  subtitle: 'Kept on this tablet, for use without a connection',
  summary: count => `${count} on this tablet · ready without a connection`,
  loading: 'Loading your matters',
  emptyTitle: 'Start with a bundle',
  empty: 'No matters yet — import a bundle or download from your server.',
  loadFailedTitle: 'Your matters could not be listed',
  loadFailed: 'Nothing has been deleted. Try again, or restart Adduce.',
  recoveryFailed: 'An interrupted import could not be cleared away.',
  importBundle: 'Import bundle file',
  download: 'Download from server',
  trySample: 'Try the sample matter',
  sampleBadge: 'Sample',
  matterActions: title => `Actions for ${title}`,
  contents: ({exhibitCount, pageCount, sizeBytes}) =>
    [
      formatCount(exhibitCount, 'exhibit'),
      formatCount(pageCount, 'page'),
      formatByteSize(sizeBytes),
    ].join(' · '),
  readOnly: 'Read-only',
  delete: 'Delete matter',
  deleteTitle: 'Delete this matter?',
  deleteMessage: ({title, sizeBytes}) =>
    `${title} will be removed from this tablet, freeing ${formatByteSize(sizeBytes)}.`,
  localWork: counts =>
    `Only on this tablet: ${formatList(
      Object.entries(LOCAL_WORK_NOUNS)
        .filter(([key]) => counts[key] > 0)
        .map(([key, noun]) => formatCount(counts[key], noun)),
    )}. Deleted work cannot be recovered.`,
  noLocalWork: 'No markings or notes will be lost.',
  deleted: 'Matter deleted',
  deleteFailed: 'The matter could not be deleted.',
};
