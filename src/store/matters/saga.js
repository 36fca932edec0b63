import {
  all,
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {
  countLocalWork,
  findMatter,
  listMatters,
} from 'database/matterRepository';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {authenticateForMatter} from 'store/lock/authenticate';
import {selectMatterId} from 'store/matter/selectors';
import {matterRefreshRequested} from 'store/matter/slice';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from 'store/pendingWrites/slice';
import {toastShown} from 'store/toast/slice';
import {
  deletionClosed,
  deletionConfirmed,
  deletionProposed,
  matterDeleted,
  matterDeleteRequested,
  mattersLoaded,
  mattersLoadFailed,
  mattersRefreshRequested,
} from './slice';
import {deleteMatter, recoverStorage} from './storage';

/** Returns the `context` argument of the storage and import functions. */
export function* getStorageContext() {
  return yield all({
    services: getContext('services'),
    workspace: getContext('workspace'),
  });
}

/**
 * Retries the markings and notes that failed to save. Database calls run in call order, so a
 * transaction that follows sees them when it decides which documents carry work.
 */
export function* retryFailedWrites() {
  if (yield select(selectHasWriteFailed)) {
    yield put(writeRetryRequested());
  }
}

function* loadMatters() {
  try {
    yield put(mattersLoaded(yield call(callRepository, listMatters)));
  } catch {
    yield put(mattersLoadFailed());
  }
}

/** Shows a committed change to a matter in the list and, if the matter is open, in Matter home. */
export function* refreshChangedMatter(matterId) {
  if (matterId === (yield select(selectMatterId))) {
    yield put(matterRefreshRequested());
  }
  yield call(loadMatters);
}

function* confirmAndDeleteMatter({payload: matterId}) {
  const matter = yield call(callRepository, findMatter, matterId);
  if (!matter || !(yield call(authenticateForMatter, matter))) {
    return;
  }
  const localWork = yield call(callRepository, countLocalWork, matterId);
  yield put(deletionProposed({matter, localWork}));
  if (deletionClosed.match(yield take([deletionConfirmed, deletionClosed]))) {
    return;
  }
  try {
    yield call(deleteMatter, yield call(getStorageContext), matterId);
    yield put(matterDeleted(matterId));
    yield call(refreshChangedMatter, matterId);
    yield put(toastShown({message: strings.matters.deleted}));
  } finally {
    yield put(deletionClosed());
  }
}

function* recoverAtStartup() {
  yield call(recoverStorage, yield call(getStorageContext));
}

export function* mattersSaga() {
  yield takeLatest(mattersRefreshRequested, loadMatters);
  yield takeLeading(
    matterDeleteRequested,
    withFailureToast(confirmAndDeleteMatter, strings.matters.deleteFailed),
  );
  yield fork(loadMatters);
  yield fork(
    withFailureToast(recoverAtStartup, strings.matters.recoveryFailed),
  );
}
