import {selectMatter, selectMatterId} from 'store/matter/selectors';

export const selectBiometryType = state => state.lock.biometryType;
export const selectPromptedMatterTitle = state =>
  state.lock.promptedMatterTitle;
export const selectIsRelockTimerRunning = state =>
  state.lock.isRelockTimerRunning;

/** The open matter's lock is turned on, whether or not it has been unlocked. */
export const selectHasLock = state => selectMatter(state)?.locked ?? false;

/** The open matter has re-locked, and only the lock screen is shown. */
export const selectIsMatterLocked = state =>
  selectHasLock(state) && state.lock.relockedMatterId === selectMatterId(state);

/** A lock can always be turned off, since the device credential is enough for that. */
export const selectCanChangeLock = (state, matter) =>
  matter.locked || selectBiometryType(state) !== null;
