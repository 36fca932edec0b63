import {put} from 'redux-saga/effects';
import {GUEST_WORKSPACE, workspaceRequested} from 'store/workspace/slice';

export function* accountSaga() {
  yield put(workspaceRequested(GUEST_WORKSPACE));
}
