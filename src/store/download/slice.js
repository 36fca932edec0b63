import {createAction, createSelector, createSlice} from '@reduxjs/toolkit';

/** Payload: an item of GET /matters. Starts or resumes the download of its current revision. */
export const downloadRequested = createAction('download/requested');

/** Payload: `matterId`. Stops the transfer and keeps its bytes. */
export const downloadCancelled = createAction('download/cancelled');

/** Payload: `matterId`. Removes the bytes of a download that is not running. */
export const downloadDiscardRequested = createAction(
  'download/discardRequested',
);

/** Payload: `matterId`. Imports a download that is ready. */
export const downloadImportRequested = createAction('download/importRequested');

/**
 * @typedef {object} Download
 * @property {object} serverMatter
 * @property {'running'|'waiting'|'stopped'|'ready'} status It is 'waiting' for a connection.
 * @property {number} receivedBytes
 * @property {{code: string, details?: object}|null} failure Why it stopped, unless it was cancelled.
 */

const slice = createSlice({
  name: 'download',
  /** A {@link Download} by matter id. */
  initialState: {},
  reducers: {
    /** Payload: `{matterId}` and the fields that changed. */
    downloadChanged(state, {payload: {matterId, ...changes}}) {
      state[matterId] = {
        receivedBytes: 0,
        failure: null,
        ...state[matterId],
        ...changes,
      };
    },
    downloadRemoved(state, {payload: matterId}) {
      delete state[matterId];
    },
  },
});

export const {downloadChanged, downloadRemoved} = slice.actions;

export const isDownloadActive = download =>
  ['running', 'waiting'].includes(download?.status);

export const selectDownload = (state, matterId) =>
  state.download[matterId] ?? null;

export const selectDownloads = createSelector(
  state => state.download,
  downloadsById => Object.values(downloadsById),
);

export default slice.reducer;
