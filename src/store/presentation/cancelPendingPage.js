import {getPageKey} from 'domain/markup/content';
import {selectVisiblePage} from 'store/shownPages/slice';
import {
  selectIsDisplayLoading,
  selectIsLive,
  selectPresentationFrame,
} from './selectors';

function updatePresentation(state, changes) {
  return {...state, presentation: {...state.presentation, ...changes}};
}

/** Copies zoom and markings into `drawnFrame`: `pageShown` reports only the start of a page. */
function updateDrawnFrame(previousState, state) {
  const drawnFrame = selectPresentationFrame(previousState);
  return drawnFrame && drawnFrame !== selectPresentationFrame(state)
    ? updatePresentation(state, {drawnFrame})
    : state;
}

function holdDrawnFrame(previousState, state) {
  const {drawnFrame} = state.presentation;
  if (selectPresentationFrame(state)) {
    // Hold. A display that is still black stays black.
    return updatePresentation(state, {
      heldFrame: selectVisiblePage(state) && drawnFrame,
    });
  }
  // Blank or a pause, which ends on the page last drawn.
  const pendingFrame = selectPresentationFrame(previousState);
  return drawnFrame && getPageKey(drawnFrame) === getPageKey(pendingFrame)
    ? state
    : updatePresentation(state, {isHeld: true, heldFrame: drawnFrame});
}

/**
 * Withdraws a page that the display is still loading when the presentation stops being live, by
 * holding the frame that it drew last. It runs after `followViewer`, in the same reducer pass.
 */
export function cancelPendingPage(previousState, state) {
  if (state.presentation.mode !== 'display') {
    return state;
  }
  if (!selectIsDisplayLoading(previousState)) {
    return updateDrawnFrame(previousState, state);
  }
  return selectIsLive(previousState) && !selectIsLive(state)
    ? holdDrawnFrame(previousState, state)
    : state;
}
