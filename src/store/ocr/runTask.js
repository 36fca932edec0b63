import {buffers, channel} from 'redux-saga';
import {call, getContext, put, take} from 'redux-saga/effects';
import {
  findPageOcrState,
  findPageOcrTask,
  requeueOcrPage,
  saveOcrFailure,
  saveOcrInterruption,
  saveOcrResult,
  saveOcrStart,
} from 'database/ocrRepository';
import {getPageSource} from 'domain/pageImage';
import {ErrorCode} from 'services/errorCodes';
import {selectAppState} from 'store/device/slice';
import {callRepository, waitUntil} from 'store/effects';
import {pageRecognitionFinished} from './slice';

const MAX_ATTEMPT_COUNT = 2;

// A page that ends the app's process would otherwise do so at every start.
const MAX_START_COUNT = 3;

// Each mutex is a channel that holds one token while it is free.
const mutexByWorkspace = new WeakMap();

function getMutex(workspace) {
  if (!mutexByWorkspace.has(workspace)) {
    const mutex = channel(buffers.fixed(1));
    mutex.put(true);
    mutexByWorkspace.set(workspace, mutex);
  }
  return mutexByWorkspace.get(workspace);
}

/** iPadOS refuses GPU work to an app in the background. */
export function* waitForForeground() {
  yield call(waitUntil, state => selectAppState(state) !== 'background');
}

/** Returns the task's `{words}`, or null if every attempt failed. Throws on a full disk. */
function* attemptRecognition(task) {
  const {directory} = yield getContext('workspace');
  const pageRecognizer = yield getContext('pageRecognizer');
  const source = getPageSource(directory, task, task.page);
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt++) {
    yield call(waitForForeground);
    try {
      return {words: yield call(pageRecognizer.recognizePage, source)};
    } catch (error) {
      if (error.code === ErrorCode.DISK_FULL) {
        throw error;
      }
    }
  }
  return null;
}

function* recognizeAndSave(task) {
  let state;
  try {
    yield call(callRepository, saveOcrStart, task);
    const result =
      task.startCount < MAX_START_COUNT
        ? yield call(attemptRecognition, task)
        : null;
    yield result
      ? call(callRepository, saveOcrResult, task, result.words)
      : call(callRepository, saveOcrFailure, task);
    state = result ? 'done' : 'failed';
  } catch (error) {
    yield call(callRepository, saveOcrInterruption, task);
    throw error;
  }
  const {matterId, exhibitId, documentSha256, page} = task;
  yield put(
    pageRecognitionFinished({matterId, exhibitId, documentSha256, page, state}),
  );
}

/** Waits for the running task, then runs the OcrTask that `findTaskEffect` returns, if any. */
export function* runTask(findTaskEffect) {
  const mutex = getMutex(yield getContext('workspace'));
  const pageRecognizer = yield getContext('pageRecognizer');
  yield take(mutex);
  try {
    // The page of a cancelled task may still be running. Cancelling this wait leaves nothing queued.
    yield call(pageRecognizer.waitUntilIdle);
    const task = yield findTaskEffect;
    if (task) {
      yield call(recognizeAndSave, task);
    }
  } finally {
    mutex.put(true);
  }
}

/**
 * Recognizes a page now if it needs it, for a command that the user gave: ahead of the queue, at any
 * battery level, and also if it was cleared or has failed. Returns false if it cannot be recognized.
 */
export function* ensurePageRecognized(exhibit, page) {
  const readState = call(callRepository, findPageOcrState, exhibit.id, page);
  if (((yield readState) ?? 'done') === 'done') {
    return true;
  }
  yield call(callRepository, requeueOcrPage, exhibit.id, page);
  yield call(runTask, call(callRepository, findPageOcrTask, exhibit.id, page));
  return (yield readState) === 'done';
}
