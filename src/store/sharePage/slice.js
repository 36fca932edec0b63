import {createAction, createSlice} from '@reduxjs/toolkit';

/** Sends the previewed file to the system's share sheet. */
export const shareConfirmed = createAction('sharePage/confirmed');

const initialState = {
  /** @type {{exhibit: object, page: number, rotation: number, markups: object[]}|null} Fixed when the dialog opens. */
  subject: null,
  /** @type {'own'|'tribunal'|'team'|'none'} */
  scope: 'own',
  /** The PDF for `scope`, or null until it is written. */
  path: null,
  hasFailed: false,
};

const slice = createSlice({
  name: 'sharePage',
  initialState,
  reducers: {
    shareOpened: (state, {payload: subject}) => ({...initialState, subject}),
    shareScopeChanged: ({subject}, {payload: scope}) => ({
      ...initialState,
      subject,
      scope,
    }),
    sharePrepared(state, {payload: path}) {
      state.path = path;
    },
    sharePreparationFailed(state) {
      state.path = null;
      state.hasFailed = true;
    },
    shareCancelled: () => initialState,
    shareFinished: () => initialState,
  },
});

export const {
  shareOpened,
  shareScopeChanged,
  sharePrepared,
  sharePreparationFailed,
  shareCancelled,
  shareFinished,
} = slice.actions;

export const selectSharePage = state => state.sharePage;

export default slice.reducer;
