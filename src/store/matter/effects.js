import {call, put, select} from 'redux-saga/effects';
import {callRepository} from 'store/effects';
import {selectMatterId} from './selectors';

/** Calls a repository function whose first two parameters are the database and the open matter's id. */
export function* callMatterRepository(repositoryFunction, ...rest) {
  const matterId = yield select(selectMatterId);
  return yield call(callRepository, repositoryFunction, matterId, ...rest);
}

/** Dispatches `createAction` with the result of a read, unless the matter closed during it. */
export function* loadForOpenMatter(repositoryFunction, createAction, ...rest) {
  const matterId = yield select(selectMatterId);
  const result = yield call(callMatterRepository, repositoryFunction, ...rest);
  if (matterId === (yield select(selectMatterId))) {
    yield put(createAction(result));
  }
}
