import {createAction, createSlice} from '@reduxjs/toolkit';

/** Payload: `{matterId, target?}`. `target` is that of `openLinkTarget`, from a citation link. */
export const matterOpenRequested = createAction('matter/openRequested');

/** Reloads the open matter, its parties and its exhibits after they changed in the database. */
export const matterRefreshRequested = createAction('matter/refreshRequested');

function storeMatter(state, {payload: {matter, parties, exhibits}}) {
  return {matter, parties, exhibits};
}

const initialState = {matter: null, parties: [], exhibits: []};

const slice = createSlice({
  name: 'matter',
  initialState,
  reducers: {
    matterOpened: storeMatter,
    matterRefreshed: storeMatter,
    matterClosed: () => initialState,
  },
});

export const {matterOpened, matterRefreshed, matterClosed} = slice.actions;
export default slice.reducer;
