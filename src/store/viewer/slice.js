import {createAction, createSlice} from '@reduxjs/toolkit';
import {NavigationCause} from 'domain/navigationCause';

const MAX_BACK_ENTRIES = 50;

/**
 * The only way to move the Viewer. Payload: `{exhibitId, page, region?, cause}`. The saga validates
 * it and dispatches `pageOpened`.
 */
export const pageRequested = createAction('viewer/pageRequested');

/** Like `pageRequested` for a label that may be missing. Payload: `{label, page, cause}`. */
export const labelRequested = createAction('viewer/labelRequested');

/** Moves within the open exhibit and stops at its ends. The payload is 1 or -1. */
export const pageTurnRequested = createAction('viewer/pageTurnRequested');

export const backRequested = createAction('viewer/backRequested');

/** Rotates the open page a quarter turn clockwise. */
export const rotationRequested = createAction('viewer/rotationRequested');

export const goToFocusRequested = createAction('viewer/goToFocusRequested');

function isJump(cause) {
  return (
    cause !== NavigationCause.PAGE_TURN && cause !== NavigationCause.RESTORE
  );
}

function updateBackStack(state, {exhibitId, page, cause}) {
  const {location, region, backStack} = state;
  const distance =
    location?.exhibitId === exhibitId
      ? Math.abs(page - location.page)
      : Infinity;
  // A distant thumbnail is a page turn to the display, and a jump to the reader.
  const hasJumped =
    cause === NavigationCause.PAGE_TURN
      ? distance > 1
      : isJump(cause) && distance > 0;
  if (cause === NavigationCause.BACK) {
    backStack.pop();
  } else if (location && hasJumped) {
    state.backStack = [...backStack, {...location, region}].slice(
      -MAX_BACK_ENTRIES,
    );
  }
}

const slice = createSlice({
  name: 'viewer',
  initialState: {
    /** @type {{exhibitId: string, page: number}|null} */
    location: null,
    /** The visible part of the page, or null while it is as fitted. */
    region: null,
    /** @type {{exhibitId: string, page: number, region: object|null}[]} */
    backStack: [],
    /** Clockwise degrees, by `getRotationKey`. */
    rotations: {},
    /** @type {'hand'|'highlighter'|'pen'|'eraser'|'pointer'|'callOut'} */
    activeTool: 'hand',
    jumpCount: 0,
    goToFocusCount: 0,
  },
  reducers: {
    /** Payload: `{exhibitId, page, region, cause, wasClamped}`. */
    pageOpened(state, {payload}) {
      const {exhibitId, page, region} = payload;
      updateBackStack(state, payload);
      state.jumpCount += Number(isJump(payload.cause));
      state.location = {exhibitId, page};
      state.region = region;
    },
    /** The open exhibit left the matter, and no other remains. */
    pageClosed(state) {
      state.location = null;
      state.region = null;
    },
    regionChanged(state, {payload: region}) {
      state.region = region;
    },
    backStackPruned(state, {payload: backStack}) {
      state.backStack = backStack;
    },
    rotationsChanged(state, {payload: rotations}) {
      state.rotations = rotations;
    },
    toolSelected(state, {payload: tool}) {
      state.activeTool = tool;
    },
  },
  extraReducers: builder =>
    builder.addCase(goToFocusRequested, state => {
      state.goToFocusCount += 1;
    }),
});

export const {
  pageOpened,
  pageClosed,
  regionChanged,
  backStackPruned,
  rotationsChanged,
  toolSelected,
} = slice.actions;
export default slice.reducer;
