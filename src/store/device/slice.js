import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'device',
  initialState: {isOnline: true, appState: 'active'},
  reducers: {
    connectivityChanged(state, {payload}) {
      state.isOnline = payload;
    },
    appStateChanged(state, {payload}) {
      state.appState = payload;
    },
  },
});

export const {connectivityChanged, appStateChanged} = slice.actions;
export const selectIsOnline = state => state.device.isOnline;
export const selectAppState = state => state.device.appState;
export default slice.reducer;
