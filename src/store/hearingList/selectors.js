import {selectExhibitById} from 'store/matter/selectors';
import {selectLocation} from 'store/viewer/selectors';

const NO_STOPS = [];

export const selectListsStatus = state => state.hearingList.status;
export const selectLists = state => state.hearingList.lists;
export const selectCurrentStopId = state => state.hearingList.currentStopId;

export const selectActiveList = state =>
  selectLists(state).find(({id}) => id === state.hearingList.activeListId) ??
  selectLists(state)[0] ??
  null;

export const selectStops = state => selectActiveList(state)?.stops ?? NO_STOPS;

export const selectStopById = (state, stopId) =>
  selectStops(state).find(({id}) => id === stopId) ?? null;

/** Returns -1 until a stop of the active list has been opened. */
export const selectCurrentStopIndex = state =>
  selectStops(state).findIndex(({id}) => id === selectCurrentStopId(state));

export const selectNoteEditorStop = state =>
  selectStopById(state, state.hearingList.noteEditorStopId);

export function selectIsStopOpen(state, stop) {
  const location = selectLocation(state);
  return location?.exhibitId === stop.exhibitId && location.page === stop.page;
}

/** Whether the exhibit was replaced after `stop` was made, so that its page may now be another. */
export const selectIsStopUnconfirmed = (state, stop) =>
  selectExhibitById(state, stop.exhibitId)?.documentSha256 !==
  stop.documentSha256;
