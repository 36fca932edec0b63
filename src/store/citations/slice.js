import {createAction, createSlice} from '@reduxjs/toolkit';
import {NavigationCause} from 'domain/navigationCause';
import {pageOpened} from 'store/viewer/slice';

/** Copies the citation of the open page. */
export const citationCopyRequested = createAction('citations/copyRequested');

/** Links the citations in a document. The payload is its id. */
export const recognitionRequested = createAction(
  'citations/recognitionRequested',
);
export const recognitionCancelled = createAction(
  'citations/recognitionCancelled',
);

/** The recognized links of one page were committed. */
export const linksSaved = createAction('citations/linksSaved');

const slice = createSlice({
  name: 'citations',
  initialState: {
    /** @type {{exhibitId, documentSha256, page, links: object[], citingPages: object[]}|null} */
    loaded: null,
    /** The label whose links stand out, because the page was opened from its "Cited in". */
    highlightedLabel: null,
    /** @type {{exhibitId: string, page: number}|null} The page that is being read. */
    recognition: null,
  },
  reducers: {
    citationsLoaded(state, {payload}) {
      state.loaded = payload;
    },
    /** Opens a page of "Cited in". Payload: `{sourceDocId, page, label}`. */
    citingPageRequested(state, {payload: {label}}) {
      state.highlightedLabel = label;
    },
    recognitionProgressed(state, {payload}) {
      state.recognition = payload;
    },
    recognitionEnded(state) {
      state.recognition = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(pageOpened, (state, {payload: {cause}}) => {
      if (cause !== NavigationCause.CITED_IN) {
        state.highlightedLabel = null;
      }
    }),
});

export const {
  citationsLoaded,
  citingPageRequested,
  recognitionProgressed,
  recognitionEnded,
} = slice.actions;
export default slice.reducer;
