import {call, getContext, put, takeEvery} from 'redux-saga/effects';
import {
  deleteClockRun,
  endClockRun,
  listClockRuns,
  saveAllotments,
  saveClockRun,
  startClockRun,
} from 'database/clockRepository';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {callMatterRepository, loadForOpenMatter} from 'store/matter/effects';
import {matterOpened, matterRefreshRequested} from 'store/matter/slice';
import {toastShown} from 'store/toast/slice';
import {
  allotmentsSaveRequested,
  clockPauseRequested,
  clockStartRequested,
  runDeleteRequested,
  runSaveRequested,
  runsLoaded,
} from './slice';

function* loadRuns() {
  yield call(loadForOpenMatter, listClockRuns, runsLoaded);
}

function* startClock({payload: partyId}) {
  const {crypto} = yield getContext('services');
  const run = {id: crypto.randomUUID(), partyId, startedAt: Date.now()};
  yield call(callMatterRepository, startClockRun, run);
  yield call(loadRuns);
}

function* pauseClock() {
  yield call(callMatterRepository, endClockRun, Date.now());
  yield call(loadRuns);
}

function* saveRun({payload: run}) {
  yield call(callMatterRepository, saveClockRun, run);
  yield call(loadRuns);
}

function* deleteRun({payload: run}) {
  yield call(callRepository, deleteClockRun, run.id);
  yield call(loadRuns);
  yield put(
    toastShown({
      message: strings.clock.runDeleted,
      button: {label: strings.common.undo, action: runSaveRequested(run)},
    }),
  );
}

function* saveParties({payload: parties}) {
  yield call(callMatterRepository, saveAllotments, parties);
  yield put(matterRefreshRequested());
}

export function* clockSaga() {
  const {loadFailed, saveFailed} = strings.clock;
  yield takeEvery(matterOpened, withFailureToast(loadRuns, loadFailed));
  yield takeEvery(
    clockStartRequested,
    withFailureToast(startClock, saveFailed),
  );
  yield takeEvery(
    clockPauseRequested,
    withFailureToast(pauseClock, saveFailed),
  );
  yield takeEvery(runSaveRequested, withFailureToast(saveRun, saveFailed));
  yield takeEvery(runDeleteRequested, withFailureToast(deleteRun, saveFailed));
  yield takeEvery(
    allotmentsSaveRequested,
    withFailureToast(saveParties, saveFailed),
  );
}
