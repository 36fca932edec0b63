import {formatNumber} from 'localization/format';

export default {
  open: 'Note',
  hasNote: 'Has a note',
  sheetTitle: ({label, title}) => `Note on ${label ?? title}`,
  ownNote: 'Your note',
  placeholder: 'What matters in this exhibit?',
  neverPresented: 'Notes are never shown to the tribunal.',
  noNote: 'You have no note on this exhibit.',
  readOnly: 'Read-only',
  saved: 'Saved',
  notSaved: 'Not saved',
  tooLong: length =>
    `A note holds up to ${formatNumber(length)} characters. Anything beyond that was not added.`,
  loading: 'Opening notes',
  loadFailed: 'Your notes could not be read.',
  filter: 'Filter notes',
  kindFilter: 'Filter by kind or author',
  filters: {
    all: 'All',
    notes: 'Notes',
    markings: 'Markings',
    own: 'Mine',
    colleagues: 'Team',
  },
  markedPage: page => `Page ${page}`,
  earlierVersion: 'Earlier version',
  emptyTitle: 'No notes or markings yet',
  empty: 'The notes you write and the pages you mark are listed here.',
  write: 'Write a note',
  noMatchTitle: 'No matching notes',
  noMatch: 'No note or marked page matches what you are looking for.',
};
