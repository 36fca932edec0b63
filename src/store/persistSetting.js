import {call, getContext, put, select, takeEvery} from 'redux-saga/effects';

import {withFailureToast} from './effects';

/**
 * Restores the setting `key` with `createLoadedAction`, and saves the value of `selector` after each
 * action that matches `changePattern`.
 */
export function* persistSetting({
  key,
  selector,
  changePattern,
  createLoadedAction,
  loadFailedMessage,
  saveFailedMessage,
}) {
  const {settings} = yield getContext('services');

  function* loadSetting() {
    const value = yield call(settings.get, key);
    if (value) {
      yield put(createLoadedAction(value));
    }
  }

  function* saveSetting() {
    yield call(settings.set, key, yield select(selector));
  }

  yield takeEvery(
    changePattern,
    withFailureToast(saveSetting, saveFailedMessage),
  );
  yield call(withFailureToast(loadSetting, loadFailedMessage));
}
