import {call} from 'redux-saga/effects';
import strings from 'localization/strings';
import {persistSetting} from 'store/persistSetting';
import {
  fingerDrawingChanged,
  selectStylusSettings,
  stylusDetected,
  stylusSettingsLoaded,
} from './slice';

export function* stylusSaga() {
  yield call(persistSetting, {
    key: 'stylus',
    selector: selectStylusSettings,
    changePattern: [stylusDetected, fingerDrawingChanged],
    createLoadedAction: stylusSettingsLoaded,
    loadFailedMessage: strings.viewer.loadStylusFailed,
    saveFailedMessage: strings.viewer.saveStylusFailed,
  });
}
