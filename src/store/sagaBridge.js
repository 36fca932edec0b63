import {buffers, channel} from 'redux-saga';
import {call, cancel, fork, put, takeEvery} from 'redux-saga/effects';

function* runRequest({effect, resolve, reject}) {
  let result = null;
  try {
    result = yield effect;
  } catch (error) {
    reject(error);
  } finally {
    resolve(result);
  }
}

/**
 * Calls the async function `operation({signal, runEffect, dispatch})` and returns its result.
 * `runEffect(effect)` runs a saga effect and resolves with its result, or with null once this saga
 * is cancelled. `signal` aborts on an action that matches `cancelPattern`, and on cancellation.
 */
export function* callAsyncOperation(operation, cancelPattern) {
  const controller = new AbortController();
  const requests = channel(buffers.expanding());
  let isRunning = true;
  const runEffect = effect =>
    new Promise((resolve, reject) =>
      isRunning ? requests.put({effect, resolve, reject}) : resolve(null),
    );
  const listeners = yield fork(function* runListeners() {
    yield takeEvery(requests, runRequest);
    yield takeEvery(cancelPattern, () => controller.abort());
  });
  try {
    return yield call(operation, {
      signal: controller.signal,
      runEffect,
      dispatch: action => runEffect(put(action)),
    });
  } finally {
    isRunning = false;
    controller.abort();
    yield cancel(listeners);
  }
}
