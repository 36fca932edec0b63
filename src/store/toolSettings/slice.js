import {createSlice} from '@reduxjs/toolkit';

/** The color and width of each drawing tool, as names from `theme/markupStyles`. */
const slice = createSlice({
  name: 'toolSettings',
  initialState: {
    pen: {colour: 'red', width: 'medium'},
    highlighter: {colour: 'yellow', width: 'medium'},
  },
  reducers: {
    toolSettingsLoaded: (state, {payload}) => payload,
    /** Payload: `{tool, colour?, width?}`. */
    toolSettingChanged(state, {payload: {tool, ...changes}}) {
      Object.assign(state[tool], changes);
    },
  },
});

export const {toolSettingsLoaded, toolSettingChanged} = slice.actions;

export const selectToolSettings = state => state.toolSettings;

export default slice.reducer;
