import {createSelector} from '@reduxjs/toolkit';
import {ApiErrorCode} from 'http/apiError';
import {selectSession} from 'store/account/selectors';
import {selectIsOnline} from 'store/device/slice';
import {selectDeletion, selectMatters} from 'store/matters/slice';

export const selectSharingProposal = state => state.sync.proposal;

export const selectPendingCount = (state, matterId) =>
  state.sync.pendingCounts[matterId] ?? 0;

export const selectLastSyncedAt = (state, matter) =>
  state.sync.outcomes[matter.id]?.syncedAt ?? matter.lastSyncedAt;

/** The matters that sync now. A matter stops before its deletion, so that no row is written after it. */
export const selectSyncingMatterIds = createSelector(
  selectMatters,
  selectDeletion,
  selectSession,
  selectIsOnline,
  (matters, deletion, session, isOnline) => {
    const deletedId = deletion?.isDeleting && deletion.matter.id;
    return session && isOnline
      ? matters
          .filter(matter => matter.sharingEnabled && matter.id !== deletedId)
          .map(matter => matter.id)
      : [];
  },
);

/** Returns the error code that keeps a shared matter from syncing, or null. A lost connection is not one. */
export function selectSyncProblem(state, matterId) {
  if (!selectSession(state)) {
    return ApiErrorCode.UNAUTHORIZED;
  }
  const errorCode = state.sync.outcomes[matterId]?.errorCode ?? null;
  const isObsolete = [ApiErrorCode.NETWORK, ApiErrorCode.UNAUTHORIZED].includes(
    errorCode,
  );
  return isObsolete ? null : errorCode;
}

/** @returns {'off'|'refused'|'waiting'|'offline'|'syncing'|'synced'} */
export function selectSyncState(state, matter) {
  if (!matter.sharingEnabled) {
    return 'off';
  }
  if (selectSyncProblem(state, matter.id)) {
    return 'refused';
  }
  const outcome = state.sync.outcomes[matter.id];
  const hasQueue = selectPendingCount(state, matter.id) > 0;
  if (!selectIsOnline(state) || outcome?.errorCode === ApiErrorCode.NETWORK) {
    return hasQueue ? 'waiting' : 'offline';
  }
  return hasQueue || !outcome?.syncedAt ? 'syncing' : 'synced';
}
