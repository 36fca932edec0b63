import {createAction} from '@reduxjs/toolkit';
import {selectReadOnlyReason} from './matter/selectors';

/** Dispatched in place of an edit while the open matter is read-only. The payload is the reason. */
export const editRefused = createAction('editGuard/editRefused');

/** Creates an action that changes the user's work, and that a read-only matter therefore refuses. */
export function createEditAction(type) {
  return createAction(type, payload => ({payload, meta: {isEdit: true}}));
}

/** The one place that enforces read-only: a refused edit reaches no reducer and no saga. */
export const editGuardMiddleware = store => next => action => {
  const reason = action.meta?.isEdit && selectReadOnlyReason(store.getState());
  return next(reason ? editRefused(reason) : action);
};
