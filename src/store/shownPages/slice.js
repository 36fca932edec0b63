import {createAction, createSlice} from '@reduxjs/toolkit';

/** The display has drawn a page. Payload: `{exhibitId, page}`. */
export const pageShown = createAction('shownPages/pageShown');

export const shownPagesRequested = createAction('shownPages/requested');

const slice = createSlice({
  name: 'shownPages',
  /** `entries` holds today's log, and is null until it has been read. */
  initialState: {entries: null, shownCount: 0},
  reducers: {
    shownPagesLoaded(state, {payload: entries}) {
      state.entries = entries;
    },
  },
  extraReducers: builder =>
    builder.addCase(pageShown, state => {
      state.shownCount += 1;
    }),
});

export const {shownPagesLoaded} = slice.actions;
export const selectShownPages = state => state.shownPages.entries;
export const selectShownPageCount = state => state.shownPages.shownCount;
export default slice.reducer;
