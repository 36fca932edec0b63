export default {
  appName: 'Adduce',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  pageNumber: page => `page ${page}`,
  pageName: (exhibit, page) =>
    `${exhibit.label ?? exhibit.title}, page ${page}`,
  diskFull: 'This tablet is out of storage. Free some space and try again.',
  retryAdvice: 'Try again. If it keeps happening, restart Adduce.',
};
