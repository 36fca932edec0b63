import {createAction} from '@reduxjs/toolkit';
import {createEditAction} from 'store/editGuard';

/** Adds the open page, at its zoom, to the end of the active list. */
export const stopAddRequested = createEditAction(
  'hearingList/stopAddRequested',
);

/** Payload: `{stopId, toIndex}`. */
export const stopMoveRequested = createEditAction(
  'hearingList/stopMoveRequested',
);

/** Points the stop with this id at the open page and its current version. */
export const stopUpdateRequested = createEditAction(
  'hearingList/stopUpdateRequested',
);

export const stopRemoveRequested = createEditAction(
  'hearingList/stopRemoveRequested',
);

/** Undoes a removal. Payload: `{listId, stop, index}`. */
export const stopRestoreRequested = createEditAction(
  'hearingList/stopRestoreRequested',
);

/** Opens the note editor of the stop with this id. */
export const stopNoteEditorOpened = createEditAction(
  'hearingList/stopNoteEditorOpened',
);

/** Payload: `{stopId, note}`. */
export const stopNoteChanged = createEditAction('hearingList/stopNoteChanged');

/** Creates, renames or restores the list in the payload, and makes it active. */
export const listSaveRequested = createEditAction(
  'hearingList/listSaveRequested',
);

export const listDeleteRequested = createEditAction(
  'hearingList/listDeleteRequested',
);

/** Opens the stop with this id in the Viewer. */
export const stopOpenRequested = createAction('hearingList/stopOpenRequested');

/** Opens the next stop (1) or the previous one (-1). */
export const stopStepRequested = createAction('hearingList/stopStepRequested');

/** Opens the stop with this id and starts presenting. */
export const presentFromStopRequested = createAction(
  'hearingList/presentFromStopRequested',
);
