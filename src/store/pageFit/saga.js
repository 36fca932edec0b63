import {call} from 'redux-saga/effects';
import strings from 'localization/strings';
import {persistSetting} from 'store/persistSetting';
import {pageFitChosen, pageFitLoaded, selectPreferredFit} from './slice';

export function* pageFitSaga() {
  yield call(persistSetting, {
    key: 'pageFit',
    selector: selectPreferredFit,
    changePattern: pageFitChosen,
    createLoadedAction: pageFitLoaded,
    loadFailedMessage: strings.viewer.loadFitFailed,
    saveFailedMessage: strings.viewer.saveFitFailed,
  });
}
