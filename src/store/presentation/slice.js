import {createAction, createSlice} from '@reduxjs/toolkit';
import {displayChanged} from 'store/display/slice';
import {pageShown} from 'store/shownPages/slice';
import {pageOpened, regionChanged} from 'store/viewer/slice';

/** Presents the open page, or explains how to connect a display if there is none. */
export const presentRequested = createAction('presentation/presentRequested');

/** Reveals the open page's hidden markings. The payload is 'own' or 'colleagues'. */
export const revealRequested = createAction('presentation/revealRequested');

const initialState = {
  /** @type {'off'|'display'|'rehearsal'} */
  mode: 'off',
  /** The display keeps `heldFrame`, whatever the Viewer does. */
  isHeld: false,
  heldFrame: null,
  /** While a page loads or the display is black, the frame that the display drew last. */
  drawnFrame: null,
  isBlank: false,
  /** Set by a disconnection or a lock. The display stays black until the presenter resumes. */
  isPaused: false,
  callOutRegion: null,
  /** The open page's markings that the presenter revealed, by `getRevealKey`. */
  revealedKeys: [],
  isConnectHelpOpen: false,
};

function endCallOut(state) {
  state.callOutRegion = null;
}

const slice = createSlice({
  name: 'presentation',
  initialState,
  reducers: {
    connectHelpOpened(state) {
      state.isConnectHelpOpen = true;
    },
    connectHelpClosed(state) {
      state.isConnectHelpOpen = false;
    },
    presentationStarted: (state, {payload: mode}) => ({
      ...initialState,
      mode,
      drawnFrame: state.drawnFrame,
    }),
    presentationStopped: () => initialState,
    /** `followViewer` stores the frame. */
    holdStarted(state) {
      state.isHeld = state.mode !== 'off';
    },
    /** "Show this page". */
    openPageShown(state) {
      Object.assign(state, {isHeld: false, heldFrame: null, isBlank: false});
    },
    blankToggled(state) {
      state.isBlank = state.mode !== 'off' && !state.isBlank;
    },
    displayRenderFailed(state) {
      state.isBlank = true;
    },
    presentationPaused(state) {
      state.isPaused = state.mode === 'display';
    },
    presentationResumed(state) {
      state.isPaused = false;
    },
    callOutStarted(state, {payload: region}) {
      state.callOutRegion = region;
    },
    callOutEnded: endCallOut,
    markupsRevealed(state, {payload: keys}) {
      state.revealedKeys.push(...keys);
    },
    markupsHidden(state) {
      state.revealedKeys = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(displayChanged, (state, {payload: display}) => {
        state.isPaused ||= state.mode === 'display' && !display;
      })
      .addCase(pageShown, (state, {payload: frame}) => {
        state.drawnFrame = frame;
      })
      .addCase(pageOpened, endCallOut)
      .addCase(regionChanged, endCallOut),
});

export const {
  connectHelpOpened,
  connectHelpClosed,
  presentationStarted,
  presentationStopped,
  holdStarted,
  openPageShown,
  blankToggled,
  displayRenderFailed,
  presentationPaused,
  presentationResumed,
  callOutStarted,
  callOutEnded,
  markupsRevealed,
  markupsHidden,
} = slice.actions;
export default slice.reducer;
