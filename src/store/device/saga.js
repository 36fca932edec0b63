import {fork, getContext} from 'redux-saga/effects';
import {forwardEvents} from 'store/effects';
import {appStateChanged, connectivityChanged} from './slice';

export function* deviceSaga() {
  const {network, appState} = yield getContext('services');
  yield fork(forwardEvents, network, connectivityChanged);
  yield fork(forwardEvents, appState, appStateChanged);
}
