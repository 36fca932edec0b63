import {
  createAction,
  createSelector,
  createSlice,
  original,
} from '@reduxjs/toolkit';

import {createEditAction} from 'store/editGuard';
import {selectExhibitsById} from 'store/matter/selectors';
import {applyChanges, writeQueued} from 'store/pendingWrites/slice';

/** Replaces the user's note on an exhibit. Payload: `{exhibitId, body}`. */
export const noteChanged = createEditAction('notes/changed');

export const notesReloadRequested = createAction('notes/reloadRequested');

const slice = createSlice({
  name: 'notes',
  initialState: {
    /** @type {'loading'|'ready'|'failed'} */
    status: 'loading',
    /** The open matter's notes, of every author. */
    notes: [],
  },
  reducers: {
    notesLoaded: (state, {payload: notes}) => ({status: 'ready', notes}),
    notesLoadFailed(state) {
      state.status = 'failed';
    },
  },
  extraReducers: builder =>
    builder.addCase(writeQueued, (state, {payload: {notes}}) => {
      if (notes) {
        state.notes = applyChanges(original(state).notes, notes);
      }
    }),
});

export const {notesLoaded, notesLoadFailed} = slice.actions;

export const selectNotesStatus = state => state.notes.status;

export const selectNote = (state, exhibitId, authorId) =>
  state.notes.notes.find(
    note => note.exhibitId === exhibitId && note.authorId === authorId,
  );

/** The notes that have text. A colleague's note can arrive before its exhibit, and is omitted until then. */
export const selectNotes = createSelector(
  state => state.notes.notes,
  selectExhibitsById,
  (notes, exhibitsById) =>
    notes.filter(
      note => note.body.trim() !== '' && exhibitsById.has(note.exhibitId),
    ),
);

export default slice.reducer;
