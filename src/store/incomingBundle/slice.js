import {createSlice} from '@reduxjs/toolkit';

/** Files that another app opened in Adduce. They wait here until an account's workspace is open. */
const slice = createSlice({
  name: 'incomingBundle',
  initialState: {uris: [], isSignInPromptDismissed: false},
  reducers: {
    fileOpened(state, {payload: uri}) {
      if (!state.uris.includes(uri)) {
        state.uris.push(uri);
      }
      state.isSignInPromptDismissed = false;
    },
    signInPromptAccepted(state) {
      state.isSignInPromptDismissed = true;
    },
    openedFilesCleared(state) {
      state.uris = [];
    },
  },
});

export const {fileOpened, signInPromptAccepted, openedFilesCleared} =
  slice.actions;
export const selectIncomingBundle = state => state.incomingBundle;
export default slice.reducer;
