import {createAction} from '@reduxjs/toolkit';

/** Markings or notes from the server were committed to the database. */
export const teamChangesReceived = createAction('sync/teamChangesReceived');

/** A marking or note of the user was committed with `isPendingSync` set. */
export const localChangeSaved = createAction('sync/localChangeSaved');

/** Follows `localChangeSaved`. Payload: the number of queued records of each shared matter, by id. */
export const queueChanged = createAction('sync/queueChanged');
