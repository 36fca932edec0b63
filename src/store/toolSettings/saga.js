import {call} from 'redux-saga/effects';

import strings from 'localization/strings';
import {persistSetting} from 'store/persistSetting';

import {
  selectToolSettings,
  toolSettingChanged,
  toolSettingsLoaded,
} from './slice';

export function* toolSettingsSaga() {
  yield call(persistSetting, {
    key: 'toolSettings',
    selector: selectToolSettings,
    changePattern: toolSettingChanged,
    createLoadedAction: toolSettingsLoaded,
    loadFailedMessage: strings.markup.loadSettingsFailed,
    saveFailedMessage: strings.markup.saveSettingsFailed,
  });
}
