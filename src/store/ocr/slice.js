import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';
import {selectMatterId} from 'store/matter/selectors';

/**
 * The outcome of one page's recognition was committed, in any matter of the workspace.
 * Payload: `{matterId, exhibitId, documentSha256, page, state: 'done'|'failed'}`.
 */
export const pageRecognitionFinished = createAction('ocr/pageFinished');

/** Payload: `matterId`. The matter's scans stay unrecognized until `ocrRequeueRequested`. */
export const ocrClearRequested = createAction('ocr/clearRequested');

/** Payload: `matterId`. Queues the matter's failed and cleared pages again. */
export const ocrRequeueRequested = createAction('ocr/requeueRequested');

const NO_PAGES = Object.freeze({pending: 0, done: 0, failed: 0, cleared: 0});

const slice = createSlice({
  name: 'ocr',
  initialState: {
    /** The number of pages in each state, by matter id. */
    countsByMatterId: {},
    /** @type {{matterId: string, exhibitId: string, page: number}[]} */
    failedPages: [],
    /** @type {'battery'|'diskFull'|'error'|null} */
    pauseReason: null,
  },
  reducers: {
    ocrProgressLoaded(state, {payload: {counts, failedPages}}) {
      state.countsByMatterId = {};
      for (const row of counts) {
        state.countsByMatterId[row.matterId] ??= {...NO_PAGES};
        state.countsByMatterId[row.matterId][row.state] = row.pageCount;
      }
      state.failedPages = failedPages;
    },
    ocrPauseChanged(state, {payload: pauseReason}) {
      state.pauseReason = pauseReason;
    },
  },
});

export const {ocrProgressLoaded, ocrPauseChanged} = slice.actions;

export const selectOcrCounts = (state, matterId) =>
  state.ocr.countsByMatterId[matterId] ?? NO_PAGES;
export const selectOcrPauseReason = state => state.ocr.pauseReason;

/** The open matter's pages that could not be recognized. */
export const selectFailedOcrPages = createSelector(
  state => state.ocr.failedPages,
  selectMatterId,
  (pages, matterId) => pages.filter(page => page.matterId === matterId),
);
export default slice.reducer;
