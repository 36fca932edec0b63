import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'display',
  initialState: {current: null},
  reducers: {
    displayChanged(state, {payload}) {
      state.current = payload;
    },
  },
});

export const {displayChanged} = slice.actions;

/** @returns {{name: string, width: number, height: number, scale: number} | null} The connected external display. */
export const selectDisplay = state => state.display.current;
export default slice.reducer;
