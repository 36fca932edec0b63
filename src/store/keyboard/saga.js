import {createAction} from '@reduxjs/toolkit';
import {
  call,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {forwardEvents} from 'store/effects';
import {stopStepRequested} from 'store/hearingList/actions';
import {tabOpened} from 'store/layout/slice';
import {selectIsMatterLocked} from 'store/lock/selectors';
import {matterClosed, matterOpened} from 'store/matter/slice';
import {
  blankToggled,
  callOutEnded,
  holdStarted,
} from 'store/presentation/slice';
import {goToFocusRequested, pageTurnRequested} from 'store/viewer/slice';

const keyPressed = createAction('keyboard/keyPressed');

const ACTIONS_BY_KEY = {
  ArrowLeft: pageTurnRequested(-1),
  ArrowUp: pageTurnRequested(-1),
  PageUp: pageTurnRequested(-1),
  ArrowRight: pageTurnRequested(1),
  ArrowDown: pageTurnRequested(1),
  PageDown: pageTurnRequested(1),
  p: stopStepRequested(-1),
  n: stopStepRequested(1),
  b: blankToggled(),
  // The blank button of many clickers sends a full stop.
  '.': blankToggled(),
  h: holdStarted(),
  Escape: callOutEnded(),
  g: goToFocusRequested(),
  f: tabOpened('search'),
};

function* runKeyCommand({payload: {key}}) {
  if (!(yield select(selectIsMatterLocked))) {
    yield put(ACTIONS_BY_KEY[key]);
  }
}

/** A subscription takes the arrow keys from the system, so it lasts only while a matter is open. */
function* listenWhileMatterIsOpen() {
  const {keyCommands} = yield getContext('services');
  while (true) {
    yield take(matterOpened);
    yield race([
      call(forwardEvents, keyCommands, keyPressed),
      take(matterClosed),
    ]);
  }
}

export function* keyboardSaga() {
  yield takeEvery(keyPressed, runKeyCommand);
  yield fork(listenWhileMatterIsOpen);
}
