import {formatCount} from '../format';

export default {
  add: 'Add documents',
  reading: 'Reading the documents',
  readFailed: 'The documents could not be read.',
  saveFailed: 'The documents could not be added.',
  submit: count =>
    count === 1 ? 'Add document' : `Add ${formatCount(count, 'document')}`,
  explanation:
    'They stay on this tablet. A later bundle with the same label takes over the exhibit and keeps your work on it.',
  added: documents =>
    documents.length === 1
      ? `${documents[0].label ?? documents[0].title} added`
      : `${formatCount(documents.length, 'document')} added`,
  documents: 'Documents to add',
  documentTab: ({kind, labelText}, number) =>
    (kind === 'exhibit' && labelText) || `Document ${number}`,
  pageCount: count => formatCount(count, 'page'),
  preview: fileName => `First page of ${fileName}`,
  previewFailed: 'No preview',
  leaveOut: 'Leave out',
  kind: 'Add as',
  kinds: {exhibit: 'Exhibit', brief: 'Brief'},
  label: 'Label',
  labelExample: 'e.g. C-41',
  title: 'Title',
  date: 'Date (optional)',
  dateExample: 'e.g. 9 March 2022',
  /** By field, then by the error code of `parseDrafts`. */
  errors: {
    kind: {duplicate: 'This brief is already in the matter.'},
    labelText: {
      invalid: 'Enter a label such as C-41 or R-7a.',
      duplicate: 'Another exhibit has this label.',
    },
    title: {empty: 'Enter a title.'},
    dateText: {
      invalid: 'Enter a date such as 9 March 2022, or leave it empty.',
      ambiguous: 'Write the month as a word, such as 4 March 2019.',
    },
  },
  /** By `error.code`. */
  rejections: {
    PASSWORD_REQUIRED: fileName =>
      `${fileName} needs a password, so it cannot be added. Save a copy without one.`,
    UNREADABLE_PDF: fileName =>
      `${fileName} is damaged or not a PDF, so it cannot be added.`,
  },
  removeAction: 'Remove added document',
  remove: 'Remove',
  removeTitle: ({label, title}) => `Remove ${label ?? title}?`,
  removeMessage:
    'It was added on this tablet. If it has notes, markings or stops, or has been presented, it stays and is labelled as withdrawn.',
  removeFailed: 'The document could not be removed.',
};
