import {call, getContext, put, select, takeEvery} from 'redux-saga/effects';
import strings from 'localization/strings';
import {withFailureToast} from 'store/effects';
import {
  fingerDrawingChanged,
  selectStylusSettings,
  stylusDetected,
  stylusSettingsLoaded,
} from './slice';

const SETTINGS_KEY = 'stylus';

function* loadSettings() {
  const {settings} = yield getContext('services');
  const stylusSettings = yield call(settings.get, SETTINGS_KEY);
  if (stylusSettings) {
    yield put(stylusSettingsLoaded(stylusSettings));
  }
}

function* saveSettings() {
  const {settings} = yield getContext('services');
  yield call(settings.set, SETTINGS_KEY, yield select(selectStylusSettings));
}

export function* stylusSaga() {
  yield takeEvery(
    [stylusDetected, fingerDrawingChanged],
    withFailureToast(saveSettings, strings.viewer.saveStylusFailed),
  );
  yield call(withFailureToast(loadSettings, strings.viewer.loadStylusFailed));
}
