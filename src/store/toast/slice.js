import {createSlice} from '@reduxjs/toolkit';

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
});

export const {toastShown, toastCleared} = slice.actions;
export const selectToast = state => state.toast.current;
export default slice.reducer;
