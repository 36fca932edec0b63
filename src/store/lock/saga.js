import {
  call,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {findMatter, saveMatterLock} from 'database/matterRepository';
import {isRelockDue, RELOCK_DELAY_MS} from 'domain/lock';
import {getMatterKeyName} from 'domain/secretNames';
import strings from 'localization/strings';
import {importDismissed, selectBundleImport} from 'store/bundleImport/slice';
import {appStateChanged, selectAppState} from 'store/device/slice';
import {selectDisplay} from 'store/display/slice';
import {callRepository, waitUntil, withFailureToast} from 'store/effects';
import {selectMatter, selectMatterId} from 'store/matter/selectors';
import {matterClosed} from 'store/matter/slice';
import {refreshChangedMatter} from 'store/matters/saga';
import {toastCleared, toastShown} from 'store/toast/slice';
import {
  authenticateForMatter,
  authenticateForOpening,
  showAuthenticationFailure,
} from './authenticate';
import {createMatterKey} from './matterKey';
import {
  selectBiometryType,
  selectHasLock,
  selectIsMatterLocked,
} from './selectors';
import {
  biometryTypeLoaded,
  lockChangeRequested,
  lockScreenLeft,
  matterRelocked,
  relockTimerStarted,
  relockTimerStopped,
  unlockRequested,
} from './slice';

const readClocks = () => ({
  wallTime: Date.now(),
  monotonicTime: performance.now(),
});

const selectIsActive = state => selectAppState(state) === 'active';

const selectIsUnlockedInBackground = state =>
  selectAppState(state) === 'background' &&
  selectHasLock(state) &&
  !selectIsMatterLocked(state);

/** The toast and the list of an update's changes would otherwise reappear over Matters. */
function* relockOpenMatter() {
  const matterId = yield select(selectMatterId);
  yield put(matterRelocked(matterId));
  yield put(toastCleared());
  const {status, summary} = yield select(selectBundleImport);
  if (status === 'succeeded' && summary.matterId === matterId) {
    yield put(importDismissed());
  }
}

/** Timers stop while the app is suspended, so the clocks are also read when it returns. */
function* relockAfterBackground() {
  while (true) {
    yield call(waitUntil, selectIsUnlockedInBackground);
    const start = readClocks();
    yield put(relockTimerStarted());
    const {hasTimedOut} = yield race({
      hasTimedOut: delay(RELOCK_DELAY_MS),
      isActive: call(waitUntil, selectIsActive),
    });
    if (hasTimedOut || isRelockDue(start, readClocks())) {
      yield call(relockOpenMatter);
    }
    yield put(relockTimerStopped());
  }
}

/** A toast raised behind the lock screen can name an exhibit, and Matters would show it. */
function* leaveLockScreen() {
  yield put(toastCleared());
  yield put(matterClosed());
}

function* unlockOpenMatter() {
  if (!(yield call(authenticateForOpening, yield select(selectMatter)))) {
    yield put(matterClosed());
  }
}

function* loadBiometryType() {
  const {keychain} = yield getContext('services');
  if (yield select(selectIsActive)) {
    const type = yield call(() => keychain.getBiometryType().catch(() => null));
    yield put(biometryTypeLoaded(type));
  }
}

function* turnLockOn(matter, keyName) {
  const services = yield getContext('services');
  if (!(yield select(selectBiometryType))) {
    yield put(toastShown({message: strings.lock.notEnrolled}));
    return;
  }
  try {
    yield call(
      createMatterKey,
      services,
      keyName,
      strings.lock.lock(matter.title),
    );
  } catch (error) {
    yield call(showAuthenticationFailure, error);
    return;
  }
  yield call(callRepository, saveMatterLock, matter.id, true);
  yield put(toastShown({tone: 'success', message: strings.lock.turnedOn}));
}

function* turnLockOff(matter, keyName) {
  const {keychain} = yield getContext('services');
  if (yield call(authenticateForMatter, matter)) {
    yield call(keychain.removeSecret, keyName);
    yield call(callRepository, saveMatterLock, matter.id, false);
    yield put(toastShown({message: strings.lock.turnedOff}));
  }
}

function* changeLock({payload: {matterId, isLocked}}) {
  const workspace = yield getContext('workspace');
  const matter = yield call(callRepository, findMatter, matterId);
  if (matter && matter.locked !== isLocked) {
    const keyName = getMatterKeyName(workspace.id, matterId);
    yield call(isLocked ? turnLockOn : turnLockOff, matter, keyName);
    yield call(refreshChangedMatter, matterId);
  }
}

export function* lockSaga() {
  yield takeLeading(unlockRequested, unlockOpenMatter);
  yield takeEvery(lockScreenLeft, leaveLockScreen);
  yield takeLeading(
    lockChangeRequested,
    withFailureToast(changeLock, strings.lock.changeFailed),
  );
  yield takeEvery(appStateChanged, loadBiometryType);
  yield fork(loadBiometryType);
  yield fork(relockAfterBackground);
}

// A mirrored or connected display would show the app switcher's picture of the tablet.
const selectNeedsOverlay = state =>
  selectHasLock(state) || selectDisplay(state) !== null;

/** The only caller of `appSwitcherOverlay.setEnabled`. */
export function* appSwitcherOverlaySaga() {
  const {appSwitcherOverlay} = yield getContext('services');
  while (true) {
    const isEnabled = yield select(selectNeedsOverlay);
    appSwitcherOverlay.setEnabled(isEnabled);
    yield call(waitUntil, state => selectNeedsOverlay(state) !== isEnabled);
  }
}
