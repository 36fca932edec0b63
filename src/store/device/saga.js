import {fork, getContext} from 'redux-saga/effects';
import {displayChanged} from 'store/display/slice';
import {forwardEvents} from 'store/effects';
import {appStateChanged, connectivityChanged} from './slice';

export function* deviceSaga() {
  const {network, appState, externalDisplay} = yield getContext('services');
  yield fork(forwardEvents, network, connectivityChanged);
  yield fork(forwardEvents, appState, appStateChanged);
  yield fork(forwardEvents, externalDisplay, displayChanged);
}
