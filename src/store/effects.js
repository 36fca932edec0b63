import {eventChannel, buffers} from 'redux-saga';
import {call, getContext, put, select, take} from 'redux-saga/effects';
import strings from 'localization/strings';
import {ErrorCode} from 'services/errorCodes';
import {toastShown} from './toast/slice';

/** Returns `message`, a sentence that names a failed operation, with advice that fits `error`. */
export function getFailureMessage(message, error) {
  const advice =
    error.code === ErrorCode.DISK_FULL
      ? strings.common.diskFull
      : strings.common.retryAdvice;
  return `${message} ${advice}`;
}

/** Tells the user that `error` stopped the operation that `message` names. */
export function* showFailure(message, error) {
  yield put(
    toastShown({tone: 'error', message: getFailureMessage(message, error)}),
  );
}

/** Wraps `saga` so that an error is shown to the user and does not end its watcher. */
export function withFailureToast(saga, message) {
  return function* runWithFailureToast(...sagaArguments) {
    try {
      return yield call(saga, ...sagaArguments);
    } catch (error) {
      yield call(showFailure, message, error);
    }
  };
}

/** Calls a repository function with the open workspace's database as its first argument. */
export function* callRepository(repositoryFunction, ...repositoryArguments) {
  const {database} = yield getContext('workspace');
  return yield call(repositoryFunction, database, ...repositoryArguments);
}

/** Dispatches `createAction(value)` for each value of `service.subscribe`, until cancelled. */
export function* forwardEvents(service, createAction) {
  const channel = eventChannel(
    emit => service.subscribe(value => emit(createAction(value))),
    buffers.expanding(),
  );
  try {
    while (true) {
      yield put(yield take(channel));
    }
  } finally {
    channel.close();
  }
}

/** Returns as soon as `selector` gives a truthy value for the store's state. */
export function* waitUntil(selector) {
  while (!(yield select(selector))) {
    yield take('*');
  }
}
