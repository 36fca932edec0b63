import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'stylus',
  initialState: {hasUsedStylus: false, isFingerDrawingEnabled: true},
  reducers: {
    stylusSettingsLoaded: (state, {payload}) => payload,
    /** The first use of a stylus turns finger drawing off. Later uses respect the user's switch. */
    stylusDetected(state) {
      if (!state.hasUsedStylus) {
        state.hasUsedStylus = true;
        state.isFingerDrawingEnabled = false;
      }
    },
    fingerDrawingChanged(state, {payload: isEnabled}) {
      state.isFingerDrawingEnabled = isEnabled;
    },
  },
});

export const {stylusSettingsLoaded, stylusDetected, fingerDrawingChanged} =
  slice.actions;
export const selectStylusSettings = state => state.stylus;
export const selectHasUsedStylus = state => state.stylus.hasUsedStylus;
export const selectIsFingerDrawingEnabled = state =>
  state.stylus.isFingerDrawingEnabled;
export default slice.reducer;
