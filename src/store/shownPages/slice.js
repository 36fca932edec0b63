import {createAction, createSlice} from '@reduxjs/toolkit';

export const shownPagesRequested = createAction('shownPages/requested');

const slice = createSlice({
  name: 'shownPages',
  initialState: {
    /** Today's log, or null until it has been read. */
    entries: null,
    /** The `{exhibitId, page}` that the display has drawn. It lags the frame while a page loads. */
    visiblePage: null,
  },
  reducers: {
    shownPagesLoaded(state, {payload: entries}) {
      state.entries = entries;
    },
    /** The payload is the PresentationFrame that the display has drawn. */
    pageShown(state, {payload: {exhibitId, page}}) {
      state.visiblePage = {exhibitId, page};
    },
    displayCleared(state) {
      state.visiblePage = null;
    },
  },
});

export const {shownPagesLoaded, pageShown, displayCleared} = slice.actions;
export const selectShownPages = state => state.shownPages.entries;
export const selectVisiblePage = state => state.shownPages.visiblePage;
export default slice.reducer;
