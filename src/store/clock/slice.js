import {createAction, createSlice} from '@reduxjs/toolkit';
import {selectParties} from 'store/matter/selectors';

// None of these is an edit action: the clock works in a read-only matter, so that no hearing stops.

/** The payload is the party's id. */
export const clockStartRequested = createAction('clock/startRequested');
export const clockPauseRequested = createAction('clock/pauseRequested');

/** Corrects, reassigns or restores the ended run in the payload. */
export const runSaveRequested = createAction('clock/runSaveRequested');
export const runDeleteRequested = createAction('clock/runDeleteRequested');

/** The payload is every party, as `{id, name, allottedSeconds}`. */
export const allotmentsSaveRequested = createAction(
  'clock/allotmentsSaveRequested',
);

const slice = createSlice({
  name: 'clock',
  initialState: {runs: []},
  reducers: {
    runsLoaded(state, {payload: runs}) {
      state.runs = runs;
    },
  },
});

export const {runsLoaded} = slice.actions;
export const selectClockRuns = state => state.clock.runs;
export const selectRunningPartyId = state =>
  selectClockRuns(state).find(run => run.endedAt === null)?.partyId ?? null;
export const selectRunningParty = state =>
  selectParties(state).find(({id}) => id === selectRunningPartyId(state)) ??
  null;
export default slice.reducer;
