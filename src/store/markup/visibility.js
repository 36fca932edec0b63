import {put, select, take, takeLatest} from 'redux-saga/effects';

import {Visibility} from 'domain/markup/content';
import {selectIsLive} from 'store/presentation/selectors';

import {selectVisibilityOverride} from './selectors';
import {visibilityOverridden} from './slice';

/** The visibility that a stroke starting now gets. */
export const selectNextVisibility = state =>
  selectVisibilityOverride(state) ??
  (selectIsLive(state) ? Visibility.TRIBUNAL : Visibility.TEAM);

function* endOverrideOnLiveChange() {
  const wasLive = yield select(selectIsLive);
  while (yield select(selectVisibilityOverride)) {
    yield take('*');
    if ((yield select(selectIsLive)) !== wasLive) {
      yield put(visibilityOverridden(null));
    }
  }
}

export function* visibilitySaga() {
  yield takeLatest(visibilityOverridden, endOverrideOnLiveChange);
}
