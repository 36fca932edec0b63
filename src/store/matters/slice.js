import {createAction, createSlice} from '@reduxjs/toolkit';

/** Reloads the list after a Matter row changed. */
export const mattersRefreshRequested = createAction('matters/refreshRequested');

/** Payload: `matterId`. Asks the user, then deletes the matter. */
export const matterDeleteRequested = createAction('matters/deleteRequested');

/** Payload: `matterId`. Dispatched after the matter's rows are deleted. */
export const matterDeleted = createAction('matters/deleted');

const slice = createSlice({
  name: 'matters',
  initialState: {
    /** @type {'loading'|'ready'|'failed'} */
    status: 'loading',
    items: [],
    /** @type {{matter: object, localWork: object, isDeleting: boolean}|null} */
    deletion: null,
  },
  reducers: {
    mattersLoaded(state, {payload: items}) {
      state.status = 'ready';
      state.items = items;
    },
    mattersLoadFailed(state) {
      state.status = 'failed';
    },
    deletionProposed(state, {payload: {matter, localWork}}) {
      state.deletion = {matter, localWork, isDeleting: false};
    },
    deletionConfirmed(state) {
      state.deletion.isDeleting = true;
    },
    deletionClosed(state) {
      state.deletion = null;
    },
  },
});

export const {
  mattersLoaded,
  mattersLoadFailed,
  deletionProposed,
  deletionConfirmed,
  deletionClosed,
} = slice.actions;

/** Matter rows with `exhibitCount` and `pageCount`. */
export const selectMatters = state => state.matters.items;
export const selectMattersStatus = state => state.matters.status;
export const selectDeletion = state => state.matters.deletion;
export default slice.reducer;
