import {createAction, createSlice} from '@reduxjs/toolkit';

/** The display has drawn a page. Payload: `{exhibitId, page}`. */
export const pageShown = createAction('shownPages/pageShown');

export const shownPagesRequested = createAction('shownPages/requested');

const slice = createSlice({
  name: 'shownPages',
  /** `entries` holds today's log, and is null until it has been read. */
  initialState: {entries: null},
  reducers: {
    shownPagesLoaded(state, {payload: entries}) {
      state.entries = entries;
    },
  },
});

export const {shownPagesLoaded} = slice.actions;
export const selectShownPages = state => state.shownPages.entries;
export default slice.reducer;
