import {createSelector} from '@reduxjs/toolkit';
import {getPageSource} from 'domain/pageImage';
import {groupMarkupsByVisibility} from 'domain/presentation';
import {selectDisplay} from 'store/display/slice';
import {selectIsMatterLocked} from 'store/lock/selectors';
import {selectPageMarkups} from 'store/markup/selectors';
import {selectExhibitById} from 'store/matter/selectors';
import {selectVisiblePage} from 'store/shownPages/slice';
import {
  selectLocation,
  selectOpenExhibit,
  selectRegion,
  selectRotation,
} from 'store/viewer/selectors';
import {selectUserId, selectWorkspace} from 'store/workspace/slice';

export const selectPresentation = state => state.presentation;
export const selectPresentationMode = state => state.presentation.mode;
export const selectCallOutRegion = state => state.presentation.callOutRegion;

const selectOpenPage = state => selectLocation(state)?.page;

/** The open page's markings: `shown`, and the hidden ones that are `own` or `colleagues`'. */
export const selectMarkupGroups = createSelector(
  state =>
    selectPageMarkups(
      state,
      selectLocation(state)?.exhibitId,
      selectOpenPage(state),
    ),
  selectUserId,
  state => selectOpenExhibit(state)?.documentSha256,
  state => state.presentation.revealedKeys,
  (markups, userId, documentSha256, revealedKeys) =>
    groupMarkupsByVisibility(markups, {userId, documentSha256, revealedKeys}),
);

const selectShownMarkups = createSelector(selectMarkupGroups, ({shown}) =>
  shown.map(({id, kind, path, colour}) => ({id, kind, path, colour})),
);

/** The frame that showing the Viewer's page would produce. */
export const selectOpenPageFrame = createSelector(
  state => selectWorkspace(state).directory,
  selectOpenExhibit,
  selectOpenPage,
  state =>
    selectRotation(
      state,
      selectLocation(state)?.exhibitId,
      selectOpenPage(state),
    ),
  selectRegion,
  selectCallOutRegion,
  selectShownMarkups,
  (directory, exhibit, page, rotation, region, callOutRegion, markups) =>
    exhibit && {
      exhibitId: exhibit.id,
      documentSha256: exhibit.documentSha256,
      page,
      source: getPageSource(directory, exhibit, page),
      rotation,
      region,
      callOutRegion,
      markups,
    },
);

/** The frame that the presenter last chose, whether or not the display is black now. */
export function selectChosenFrame(state) {
  const {mode, isHeld, heldFrame} = state.presentation;
  if (mode === 'off') {
    return null;
  }
  if (!isHeld) {
    return selectOpenPageFrame(state);
  }
  const heldExhibit = selectExhibitById(state, heldFrame?.exhibitId);
  const isReplaced = heldExhibit?.documentSha256 !== heldFrame?.documentSha256;
  return isReplaced ? null : heldFrame;
}

function selectIsBlack(state) {
  const {isBlank, isPaused} = state.presentation;
  return isBlank || isPaused || selectIsMatterLocked(state);
}

/** What the display or the rehearsal preview shows, or null for black. */
export const selectOutputFrame = state =>
  selectIsBlack(state) ? null : selectChosenFrame(state);

/**
 * The one object that the external display renders.
 * @returns {import('domain/presentation').PresentationFrame|null} Null for black.
 */
export const selectPresentationFrame = state =>
  selectPresentationMode(state) === 'display' && selectDisplay(state)
    ? selectOutputFrame(state)
    : null;

/** Whether the display or the rehearsal preview shows the Viewer's page and follows it. */
export const selectIsFollowingViewer = state =>
  !state.presentation.isHeld && selectOutputFrame(state) !== null;

/** Whether the tribunal sees the Viewer's page now. A rehearsal is not live. */
export const selectIsLive = state =>
  !state.presentation.isHeld && selectPresentationFrame(state) !== null;

export function selectIsPageOnDisplay(state, {exhibitId, page}) {
  const visiblePage = selectVisiblePage(state);
  return visiblePage?.exhibitId === exhibitId && visiblePage.page === page;
}

/** Whether the display has been given a page that it has not drawn yet. */
export function selectIsDisplayLoading(state) {
  const frame = selectPresentationFrame(state);
  return frame !== null && !selectIsPageOnDisplay(state, frame);
}
