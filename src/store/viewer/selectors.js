import {selectExhibitById} from 'store/matter/selectors';

export const selectLocation = state => state.viewer.location;
export const selectRegion = state => state.viewer.region;
export const selectActiveTool = state => state.viewer.activeTool;
export const selectBackStack = state => state.viewer.backStack;
export const selectBackTarget = state => selectBackStack(state).at(-1) ?? null;
export const selectRotations = state => state.viewer.rotations;
export const selectJumpCount = state => state.viewer.jumpCount;
export const selectGoToFocusCount = state => state.viewer.goToFocusCount;

export const selectOpenExhibit = state =>
  selectExhibitById(state, selectLocation(state)?.exhibitId);

/** A rotation belongs to the document, so a corrected scan of the same exhibit opens upright. */
export const getRotationKey = (exhibit, page) =>
  `${exhibit.documentSha256}:${page}`;

/** @returns {0|90|180|270} */
export function selectRotation(state, exhibitId, page) {
  const exhibit = selectExhibitById(state, exhibitId);
  return (
    (exhibit && selectRotations(state)[getRotationKey(exhibit, page)]) ?? 0
  );
}
