import {
  call,
  cancel,
  fork,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {countLocalWork, findMatter} from 'database/matterRepository';
import {countPendingRecords, saveSharingEnabled} from 'database/syncRepository';
import strings from 'localization/strings';
import {callRepository, waitUntil, withFailureToast} from 'store/effects';
import {authenticateForMatter} from 'store/lock/authenticate';
import {matterOpened} from 'store/matter/slice';
import {refreshChangedMatter} from 'store/matters/saga';
import {mattersLoaded, selectMatters} from 'store/matters/slice';
import {toastShown} from 'store/toast/slice';
import {localChangeSaved, queueChanged} from './actions';
import {matterSyncSaga} from './matterSyncSaga';
import {selectSyncingMatterIds} from './selectors';
import {
  pendingCountsLoaded,
  sharingChangeRequested,
  sharingConfirmed,
  sharingDeclined,
  sharingProposed,
  sharingStopped,
} from './slice';

/** Keeps one `matterSyncSaga` running for each matter that can sync. */
function* superviseMatters() {
  const tasksByMatterId = new Map();
  while (true) {
    const matterIds = yield select(selectSyncingMatterIds);
    for (const [matterId, task] of tasksByMatterId) {
      if (!matterIds.includes(matterId)) {
        tasksByMatterId.delete(matterId);
        yield cancel(task);
      }
    }
    for (const matterId of matterIds) {
      if (!tasksByMatterId.has(matterId)) {
        tasksByMatterId.set(matterId, yield fork(matterSyncSaga, matterId));
      }
    }
    yield call(waitUntil, state => selectSyncingMatterIds(state) !== matterIds);
  }
}

function* loadPendingCounts(action) {
  if (!(yield select(selectMatters)).some(matter => matter.sharingEnabled)) {
    return;
  }
  const pendingCounts = yield call(callRepository, countPendingRecords);
  yield put(pendingCountsLoaded(pendingCounts));
  if (localChangeSaved.match(action)) {
    yield put(queueChanged(pendingCounts));
  }
}

function* confirmSharing(matter) {
  if (!(yield call(authenticateForMatter, matter))) {
    return false;
  }
  const localWork = yield call(callRepository, countLocalWork, matter.id);
  yield put(sharingProposed({matter, localWork}));
  const answer = yield take([sharingConfirmed, sharingDeclined, matterOpened]);
  return sharingConfirmed.match(answer);
}

function* changeSharing({payload: {matterId, isEnabled}}) {
  const matter = yield call(callRepository, findMatter, matterId);
  if (!matter || matter.source === 'sample') {
    return;
  }
  if (isEnabled && !(yield call(confirmSharing, matter))) {
    return;
  }
  yield call(callRepository, saveSharingEnabled, matterId, isEnabled);
  yield call(refreshChangedMatter, matterId);
  if (!isEnabled) {
    yield put(sharingStopped(matterId));
    yield put(toastShown({message: strings.sharing.stopped}));
  }
}

export function* syncSaga() {
  yield fork(superviseMatters);
  yield takeEvery(
    [mattersLoaded, localChangeSaved],
    withFailureToast(loadPendingCounts, strings.sharing.queueReadFailed),
  );
  yield takeLeading(
    sharingChangeRequested,
    withFailureToast(changeSharing, strings.sharing.changeFailed),
  );
}
