import {createSlice} from '@reduxjs/toolkit';

/**
 * A workspace is one account's database and directory. Accounts share nothing, so one account
 * cannot list, open or sync another's matters. The guest workspace holds only the sample.
 */
export const GUEST_WORKSPACE = Object.freeze({id: 'guest', userId: 'guest'});

const slice = createSlice({
  name: 'workspace',
  initialState: {
    id: null,
    userId: null,
    directory: null,
    /** @type {'opening'|'ready'|'failed'|'newerVersion'} */
    status: 'opening',
  },
  reducers: {
    workspaceRequested(state, {payload: {id, userId}}) {
      return {id, userId, directory: null, status: 'opening'};
    },
    workspaceOpened(state, {payload: {directory}}) {
      state.directory = directory;
      state.status = 'ready';
    },
    workspaceOpenFailed(state, {payload: {isNewerVersion}}) {
      state.status = isNewerVersion ? 'newerVersion' : 'failed';
    },
  },
});

export const {workspaceRequested, workspaceOpened, workspaceOpenFailed} =
  slice.actions;
export const selectWorkspace = state => state.workspace;
export const selectUserId = state => state.workspace.userId;
export const selectIsGuest = state => state.workspace.id === GUEST_WORKSPACE.id;
export default slice.reducer;
