import {createAction, createSlice, original} from '@reduxjs/toolkit';

import {matterDeleted} from 'store/matters/slice';

export const writeRetryRequested = createAction('pendingWrites/retryRequested');

const TABLES = ['markups', 'notes', 'stopNotes'];

function removeRecords(state, isRemoved) {
  TABLES.forEach(table =>
    Object.values(original(state)[table])
      .filter(record => isRemoved(record, table))
      .forEach(record => delete state[table][record.id]),
  );
  state.hasFailed &&= TABLES.some(
    table => Object.keys(state[table]).length > 0,
  );
}

/**
 * Markings and notes, by id, that are on screen and not yet in the database. After a failed write
 * they stay here, also when their matter closes, and go with the next write.
 */
const slice = createSlice({
  name: 'pendingWrites',
  initialState: {markups: {}, notes: {}, stopNotes: {}, hasFailed: false},
  reducers: {
    /** Payload: `{markups?, notes?, stopNotes?}`, lists of records. A marking with `deleted` is a deletion. */
    writeQueued(state, {payload}) {
      TABLES.forEach(table =>
        payload[table]?.forEach(record => {
          state[table][record.id] = record;
        }),
      );
    },
    /** The payload is the state that was written. A record that changed since then stays. */
    writeCommitted(state, {payload: written}) {
      state.hasFailed = false;
      removeRecords(
        state,
        (record, table) => written[table][record.id] === record,
      );
    },
    writeFailed(state) {
      state.hasFailed = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(matterDeleted, (state, {payload: matterId}) =>
      removeRecords(state, record => record.matterId === matterId),
    ),
});

export const {writeQueued, writeCommitted, writeFailed} = slice.actions;

export const selectPendingWrites = state => state.pendingWrites;
export const selectHasWriteFailed = state => state.pendingWrites.hasFailed;

/** Returns `records` as they will be once `changes` are written. */
export function applyChanges(records, changes) {
  const recordsById = new Map(
    [...records, ...changes].map(record => [record.id, record]),
  );
  return [...recordsById.values()].filter(record => !record.deleted);
}

export default slice.reducer;
