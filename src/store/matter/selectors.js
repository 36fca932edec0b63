import {createSelector} from '@reduxjs/toolkit';
import {selectIsLicensed} from 'store/account/selectors';

export const selectMatter = state => state.matter.matter;
export const selectMatterId = state => state.matter.matter?.id ?? null;
export const selectParties = state => state.matter.parties;

/** Exhibits in natural order, then briefs (`kind: 'brief'`, `label: null`). */
export const selectExhibits = state => state.matter.exhibits;

export const selectExhibitsById = createSelector(
  selectExhibits,
  exhibits => new Map(exhibits.map(exhibit => [exhibit.id, exhibit])),
);

export const selectExhibitsByLabel = createSelector(
  selectExhibits,
  exhibits =>
    new Map(
      exhibits
        .filter(exhibit => exhibit.label)
        .map(exhibit => [exhibit.label, exhibit]),
    ),
);

export const selectExhibitById = (state, exhibitId) =>
  selectExhibitsById(state).get(exhibitId) ?? null;

/** @returns {'sample'|'licence'|null} Why the open matter cannot be edited. */
export function selectReadOnlyReason(state) {
  if (selectMatter(state)?.source === 'sample') {
    return 'sample';
  }
  return selectIsLicensed(state) ? null : 'licence';
}
