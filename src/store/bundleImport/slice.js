import {createAction, createSlice} from '@reduxjs/toolkit';

/** Opens the file picker and imports the chosen bundle. */
export const bundlePickRequested = createAction('bundleImport/pickRequested');

/** Payload: the `request` of `importBundle`. Requests run one at a time. */
export const importRequested = createAction('bundleImport/importRequested');

/** Imports the sample into the open workspace if it is not there. */
export const sampleImportRequested = createAction(
  'bundleImport/sampleImportRequested',
);

/** Imports the sample if needed, and opens it. */
export const sampleOpenRequested = createAction(
  'bundleImport/sampleOpenRequested',
);

const initialState = {
  /** @type {'idle'|'running'|'passphrase'|'confirmation'|'cancelling'|'succeeded'|'failed'} */
  status: 'idle',
  request: null,
  /** `{step, completed, total}` of each step that has started, by step. */
  steps: {},
  currentStep: null,
  summary: null,
  /** @type {'empty'|'checking'|'wrong'} */
  passphraseState: 'empty',
  /** @type {{title: string, message: string, canRetry: boolean}|null} */
  failure: null,
};

const slice = createSlice({
  name: 'bundleImport',
  initialState,
  reducers: {
    importStarted: (state, {payload: request}) => ({
      ...initialState,
      status: 'running',
      request,
    }),
    importProgressed(state, {payload: progress}) {
      state.steps[progress.step] = progress;
      state.currentStep = progress.step;
      if (state.status === 'passphrase') {
        state.status = 'running';
      }
    },
    bundleSummarized(state, {payload: summary}) {
      state.summary = summary;
    },
    passphraseRequested(state, {payload: {isRetry}}) {
      state.status = 'passphrase';
      state.passphraseState = isRetry ? 'wrong' : 'empty';
    },
    /** Payload: the passphrase, which is never stored. */
    passphraseSubmitted(state) {
      state.passphraseState = 'checking';
    },
    confirmationRequested(state) {
      state.status = 'confirmation';
    },
    sameRevisionConfirmed(state) {
      state.status = 'running';
    },
    importCancelled(state) {
      state.status = 'cancelling';
    },
    importFinished(state, {payload: {result}}) {
      if (result.outcome === 'failed') {
        state.status = 'failed';
        state.failure = result.failure;
      } else if (
        result.outcome === 'cancelled' ||
        state.request.source === 'sample'
      ) {
        return initialState;
      } else {
        state.status = 'succeeded';
        state.summary = result;
      }
    },
    importDismissed: () => initialState,
  },
});

export const {
  importStarted,
  importProgressed,
  bundleSummarized,
  passphraseRequested,
  passphraseSubmitted,
  confirmationRequested,
  sameRevisionConfirmed,
  importCancelled,
  importFinished,
  importDismissed,
} = slice.actions;
export const selectBundleImport = state => state.bundleImport;
export const selectIsImportingSample = ({bundleImport}) =>
  bundleImport.status === 'running' && bundleImport.request.source === 'sample';
export default slice.reducer;
