import {createSlice} from '@reduxjs/toolkit';

const isSamePage = (state, exhibit, page) =>
  state.exhibit?.id === exhibit.id &&
  state.exhibit.documentSha256 === exhibit.documentSha256 &&
  state.page === page;

/** The word boxes of the page that a component last asked for. */
const slice = createSlice({
  name: 'pageWords',
  initialState: {exhibit: null, page: null, words: null},
  reducers: {
    pageWordsRequested(state, {payload: {exhibit, page}}) {
      return isSamePage(state, exhibit, page)
        ? state
        : {exhibit, page, words: null};
    },
    pageWordsLoaded(state, {payload: {exhibit, page, words}}) {
      if (isSamePage(state, exhibit, page)) {
        state.words = words;
      }
    },
  },
});

export const {pageWordsRequested, pageWordsLoaded} = slice.actions;
export const selectPageWordsRequest = state => state.pageWords;
export const selectPageWords = (state, exhibit, page) =>
  isSamePage(state.pageWords, exhibit, page) ? state.pageWords.words : null;
export default slice.reducer;
