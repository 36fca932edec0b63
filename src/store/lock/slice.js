import {createAction, createSlice} from '@reduxjs/toolkit';
import {matterClosed, matterOpened} from 'store/matter/slice';

/** Payload: `{matterId, isLocked}`. */
export const lockChangeRequested = createAction('lock/changeRequested');
export const lockScreenLeft = createAction('lock/lockScreenLeft');
export const unlockRequested = createAction('lock/unlockRequested');

const slice = createSlice({
  name: 'lock',
  initialState: {
    /** @type {'face'|'fingerprint'|null} */
    biometryType: null,
    /** The title of the matter for which the system prompt is on screen. */
    promptedMatterTitle: null,
    isRelockTimerRunning: false,
    relockedMatterId: null,
  },
  reducers: {
    biometryTypeLoaded(state, {payload: biometryType}) {
      state.biometryType = biometryType;
    },
    unlockPromptOpened(state, {payload: matterTitle}) {
      state.promptedMatterTitle = matterTitle;
    },
    unlockPromptClosed(state) {
      state.promptedMatterTitle = null;
    },
    relockTimerStarted(state) {
      state.isRelockTimerRunning = true;
    },
    relockTimerStopped(state) {
      state.isRelockTimerRunning = false;
    },
    matterRelocked(state, {payload: matterId}) {
      state.relockedMatterId = matterId;
    },
    matterUnlocked(state) {
      state.relockedMatterId = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(matterClosed, state => {
        state.relockedMatterId = null;
      })
      .addCase(matterOpened, (state, {payload: {matter}}) => {
        if (matter.id !== state.relockedMatterId) {
          state.relockedMatterId = null;
        }
      }),
});

export const {
  biometryTypeLoaded,
  unlockPromptOpened,
  unlockPromptClosed,
  relockTimerStarted,
  relockTimerStopped,
  matterRelocked,
  matterUnlocked,
} = slice.actions;
export default slice.reducer;
