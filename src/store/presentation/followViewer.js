import {NavigationCause} from 'domain/navigationCause';
import {selectLocation, selectOpenExhibit} from 'store/viewer/selectors';
import {pageOpened} from 'store/viewer/slice';
import {selectIsFollowingViewer, selectOpenPageFrame} from './selectors';

const DELIBERATE_CAUSES = [
  NavigationCause.GO_TO,
  NavigationCause.PAGE_TURN,
  NavigationCause.EXHIBIT_LIST,
  NavigationCause.CITATION,
];

function isStop(move) {
  return move?.cause === NavigationCause.STOP && !move.wasClamped;
}

function isDeliberate(move, previousState, state) {
  const exhibit = selectOpenExhibit(state);
  const opensBrief =
    exhibit?.kind === 'brief' &&
    exhibit.id !== selectOpenExhibit(previousState)?.id;
  return (
    DELIBERATE_CAUSES.includes(move?.cause) && !move.wasClamped && !opensBrief
  );
}

function getOpenPageKey(state) {
  const exhibit = selectOpenExhibit(state);
  return `${exhibit?.id}:${exhibit?.documentSha256}:${selectLocation(state)?.page}`;
}

/**
 * Decides what a change of the Viewer means for the display. It runs in the same reducer pass as
 * the change, so no state exists in which the display has followed a private move. It compares
 * pages rather than actions, so a change of page by any unlisted route puts the display on Hold.
 */
export function followViewer(previousState, state, action) {
  const {presentation} = state;
  if (presentation.mode === 'off') {
    return state;
  }
  const move = pageOpened.match(action) ? action.payload : null;
  const hasPageChanged =
    getOpenPageKey(previousState) !== getOpenPageKey(state);
  const wasHeld = previousState.presentation.isHeld;
  if (!move && !hasPageChanged && wasHeld === presentation.isHeld) {
    return state;
  }

  let {isHeld} = presentation;
  if (isStop(move)) {
    isHeld = false;
  } else if (move || hasPageChanged) {
    isHeld = !(
      selectIsFollowingViewer(previousState) &&
      isDeliberate(move, previousState, state)
    );
  }
  const lastFrame = wasHeld
    ? presentation.heldFrame
    : selectOpenPageFrame(previousState);
  return {
    ...state,
    presentation: {
      ...presentation,
      isHeld,
      heldFrame: isHeld ? lastFrame : null,
      revealedKeys: hasPageChanged ? [] : presentation.revealedKeys,
    },
  };
}
