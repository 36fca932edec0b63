import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {matterClosed, matterOpened} from 'store/matter/slice';
import {workspaceRequested} from 'store/workspace/slice';

/**
 * @typedef {object} Toast
 * @property {string} message
 * @property {'info'|'success'|'error'} [tone]
 * @property {{label: string, action: object}} [button] Dispatches `action` when pressed.
 */

const slice = createSlice({
  name: 'toast',
  initialState: {current: null},
  reducers: {
    toastShown(state, {payload}) {
      state.current = {tone: 'info', ...payload};
    },
    toastCleared(state) {
      state.current = null;
    },
  },
  // A button's action applies to the open matter, so it must not outlast the matter.
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(matterOpened, matterClosed, workspaceRequested),
      state => {
        if (state.current?.button) {
          state.current = null;
        }
      },
    ),
});

export const {toastShown, toastCleared} = slice.actions;
export const selectToast = state => state.toast.current;
export default slice.reducer;
