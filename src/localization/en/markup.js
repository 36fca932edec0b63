import {formatCount} from 'localization/format';

const countMarkings = count => formatCount(count, 'marking');

export default {
  toolbar: 'Markup tools',
  tools: {
    hand: 'Move page',
    highlighter: 'Highlighter',
    pen: 'Pen',
    eraser: 'Eraser',
    pointer: 'Laser pointer',
    callOut: 'Call-out',
  },
  options: 'Colour and options',
  colorOf: {pen: 'Pen colour', highlighter: 'Highlighter colour'},
  widthOf: {pen: 'Pen width', highlighter: 'Width away from text'},
  colors: {
    red: 'Red',
    blue: 'Blue',
    green: 'Green',
    purple: 'Purple',
    black: 'Black',
    yellow: 'Yellow',
    pink: 'Pink',
    orange: 'Orange',
  },
  widths: {fine: 'Fine', medium: 'Medium', broad: 'Broad'},
  fingerDrawing: 'Draw with a finger',
  fingerDrawingHint: 'When off, only a stylus draws.',
  showColleagues: 'Show colleagues’ markings',
  showColleaguesHint: 'On this tablet only.',
  clearPage: 'Clear page',
  redo: 'Redo',
  nextMarking: {
    team: 'Next marking: team only',
    tribunal: 'Next marking: for the tribunal',
  },
  visibilityChanged: {
    team: 'New markings are for your team only.',
    tribunal: 'New markings are for the tribunal.',
  },
  teamOnly: 'Hidden from the tribunal',
  markedBy: author => `Marked by ${author}`,
  unknownAuthor: 'A colleague',
  you: 'You',
  hasMarkings: 'Has markings',
  count: countMarkings,
  deleted: count => `${countMarkings(count)} deleted.`,
  loadFailed: 'Your markings could not be read.',
  saveFailed: 'Your latest markings or notes could not be saved.',
  unsaved: 'Some markings or notes are not saved yet. Keep Adduce open.',
  loadSettingsFailed: 'Your pen colours could not be read.',
  saveSettingsFailed: 'Your pen colours could not be saved.',
  earlier: {
    banner: count =>
      `${countMarkings(count)} made on an earlier version of this document ${count === 1 ? 'is' : 'are'} not shown or presented.`,
    review: 'Review',
    title: 'Markings on an earlier version',
    message:
      'This document was replaced. Keep your markings if they still fall on the right words.',
    colleaguesOnly:
      'This document was replaced. Only their authors can keep or delete these markings.',
    position: (index, count) => `Marked page ${index} of ${count}`,
    earlierPage: page => `Earlier version, page ${page}`,
    currentPage: page => `Current version, page ${page}`,
    next: 'Next marked page',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    keep: 'Keep',
    kept: (count, page) => `${countMarkings(count)} kept on page ${page}.`,
  },
};
