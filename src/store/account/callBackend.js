import {call, getContext, put, select} from 'redux-saga/effects';
import {ApiError, ApiErrorCode} from 'http/apiError';
import {selectSession} from './selectors';
import {sessionRejected} from './slice';

/** Calls `backend[method]` with the current session as its first argument, and reports a rejected token. */
export function* callBackend(method, ...requestArguments) {
  const {backend} = yield getContext('services');
  const session = yield select(selectSession);
  if (!session) {
    throw new ApiError(ApiErrorCode.UNAUTHORIZED, `${method} needs a session`);
  }
  try {
    return yield call(backend[method], session, ...requestArguments);
  } catch (error) {
    if (error.code === ApiErrorCode.UNAUTHORIZED) {
      yield put(sessionRejected(session));
    }
    throw error;
  }
}
