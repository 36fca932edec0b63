import {createAction, createSlice} from '@reduxjs/toolkit';
import {matterOpened} from 'store/matter/slice';
import {matterDeleted} from 'store/matters/slice';

/** Payload: `{matterId, isEnabled}`. Turning sharing on asks the user first. */
export const sharingChangeRequested = createAction(
  'sync/sharingChangeRequested',
);

/** Payload: `matterId`. Syncs now, without waiting for a change or a retry. */
export const syncRequested = createAction('sync/syncRequested');

function closeProposal(state) {
  state.proposal = null;
}

function clearOutcome(state, {payload: matterId}) {
  delete state.outcomes[matterId];
}

const slice = createSlice({
  name: 'sync',
  initialState: {
    /** The number of queued records, by matter id. */
    pendingCounts: {},
    /** `{syncedAt?, errorCode}` of the last attempt, by matter id. */
    outcomes: {},
    /** @type {{matter: object, localWork: object}|null} The question before sharing starts. */
    proposal: null,
  },
  reducers: {
    pendingCountsLoaded(state, {payload: pendingCounts}) {
      state.pendingCounts = pendingCounts;
    },
    syncFinished(state, {payload: {matterId, ...outcome}}) {
      state.outcomes[matterId] = {...state.outcomes[matterId], ...outcome};
    },
    sharingProposed(state, {payload: proposal}) {
      state.proposal = proposal;
    },
    sharingConfirmed: closeProposal,
    sharingDeclined: closeProposal,
    sharingStopped: clearOutcome,
  },
  extraReducers: builder =>
    builder
      .addCase(matterDeleted, clearOutcome)
      .addCase(matterOpened, closeProposal),
});

export const {
  pendingCountsLoaded,
  syncFinished,
  sharingProposed,
  sharingConfirmed,
  sharingDeclined,
  sharingStopped,
} = slice.actions;
export default slice.reducer;
