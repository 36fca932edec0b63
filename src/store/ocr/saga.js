import {buffers} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {findMatter} from 'database/matterRepository';
import {
  clearRecognizedText,
  countOcrPages,
  findNextOcrTask,
  listFailedOcrPages,
  requeueOcrPages,
} from 'database/ocrRepository';
import strings from 'localization/strings';
import {ErrorCode} from 'services/errorCodes';
import {callRepository, withFailureToast} from 'store/effects';
import {authenticateForMatter} from 'store/lock/authenticate';
import {selectMatterId} from 'store/matter/selectors';
import {mattersLoaded} from 'store/matters/slice';
import {toastShown} from 'store/toast/slice';
import {selectLocation} from 'store/viewer/selectors';
import {runTask, waitForForeground} from './runTask';
import {
  ocrClearRequested,
  ocrPauseChanged,
  ocrProgressLoaded,
  ocrRequeueRequested,
  pageRecognitionFinished,
  selectOcrPauseReason,
} from './slice';

const MIN_BATTERY_LEVEL = 0.15;
const BATTERY_POLL_INTERVAL_MS = 3000;
const ERROR_RETRY_DELAY_MS = 15_000;

function* setPauseReason(pauseReason) {
  if (pauseReason !== (yield select(selectOcrPauseReason))) {
    yield put(ocrPauseChanged(pauseReason));
  }
}

function* loadProgress() {
  const progress = yield all({
    counts: call(callRepository, countOcrPages),
    failedPages: call(callRepository, listFailedOcrPages),
  });
  yield put(ocrProgressLoaded(progress));
}

function* findNextTask() {
  return yield call(callRepository, findNextOcrTask, {
    matterId: yield select(selectMatterId),
    location: yield select(selectLocation),
  });
}

function* waitForBattery() {
  const {battery} = yield getContext('services');
  while (((yield call(battery.getLevel)) ?? 1) < MIN_BATTERY_LEVEL) {
    yield call(setPauseReason, 'battery');
    yield delay(BATTERY_POLL_INTERVAL_MS);
  }
  yield call(setPauseReason, null);
}

function* drainQueue() {
  while (yield call(findNextTask)) {
    yield call(waitForForeground);
    yield call(waitForBattery);
    // The open exhibit may have changed during the wait.
    yield call(runTask, call(findNextTask));
  }
}

function* runQueue() {
  const queueChanges = yield actionChannel(
    ocrProgressLoaded,
    buffers.sliding(1),
  );
  while (true) {
    try {
      yield call(drainQueue);
      yield take(queueChanges);
    } catch (error) {
      const isDiskFull = error.code === ErrorCode.DISK_FULL;
      yield call(setPauseReason, isDiskFull ? 'diskFull' : 'error');
      yield race([delay(ERROR_RETRY_DELAY_MS), take(mattersLoaded)]);
    }
  }
}

function* clearText({payload: matterId}) {
  const matter = yield call(callRepository, findMatter, matterId);
  if (!(yield call(authenticateForMatter, matter))) {
    return;
  }
  yield call(callRepository, clearRecognizedText, matterId);
  yield call(loadProgress);
  yield put(toastShown({message: strings.ocr.cleared}));
}

function* requeuePages({payload: matterId}) {
  yield call(callRepository, requeueOcrPages, matterId);
  yield call(loadProgress);
}

function* removeImages() {
  const pageRecognizer = yield getContext('pageRecognizer');
  yield call(pageRecognizer.removeImages);
}

export function* ocrSaga() {
  yield fork(withFailureToast(removeImages, strings.viewer.clearImagesFailed));
  yield fork(runQueue);
  // The list of matters loads at start-up and after every import and deletion.
  yield takeLatest(
    [mattersLoaded, pageRecognitionFinished],
    withFailureToast(loadProgress, strings.ocr.progressFailed),
  );
  yield takeEvery(
    ocrClearRequested,
    withFailureToast(clearText, strings.ocr.clearFailed),
  );
  yield takeEvery(
    ocrRequeueRequested,
    withFailureToast(requeuePages, strings.ocr.requeueFailed),
  );
}
