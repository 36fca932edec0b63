import {
  call,
  fork,
  getContext,
  put,
  select,
  takeEvery,
} from 'redux-saga/effects';
import {getRevealKey} from 'domain/presentation';
import strings from 'localization/strings';
import {selectDisplay} from 'store/display/slice';
import {waitUntil} from 'store/effects';
import {selectIsMatterLocked} from 'store/lock/selectors';
import {toastShown} from 'store/toast/slice';
import {selectMarkupGroups, selectPresentationMode} from './selectors';
import {
  connectHelpOpened,
  displayRenderFailed,
  markupsRevealed,
  presentationPaused,
  presentationStarted,
  presentRequested,
  revealRequested,
} from './slice';

function* present() {
  if (yield select(selectDisplay)) {
    yield put(presentationStarted('display'));
  } else {
    yield put(connectHelpOpened());
  }
}

function* revealMarkups({payload: groupName}) {
  const groups = yield select(selectMarkupGroups);
  yield put(markupsRevealed(groups[groupName].map(getRevealKey)));
}

function* reportRenderFailure() {
  yield put(
    toastShown({tone: 'error', message: strings.presenter.renderFailed}),
  );
}

/** Unlocking must not put a page back on the display by itself. */
function* pauseOnLock() {
  while (true) {
    yield call(waitUntil, selectIsMatterLocked);
    yield put(presentationPaused());
    yield call(waitUntil, state => !selectIsMatterLocked(state));
  }
}

function* keepAwakeWhilePresenting() {
  const {keepAwake} = yield getContext('services');
  try {
    while (true) {
      yield call(waitUntil, state => selectPresentationMode(state) !== 'off');
      keepAwake.setEnabled(true);
      yield call(waitUntil, state => selectPresentationMode(state) === 'off');
      keepAwake.setEnabled(false);
    }
  } finally {
    keepAwake.setEnabled(false);
  }
}

export function* presentationSaga() {
  yield takeEvery(presentRequested, present);
  yield takeEvery(revealRequested, revealMarkups);
  yield takeEvery(displayRenderFailed, reportRenderFailure);
  yield fork(pauseOnLock);
  yield fork(keepAwakeWhilePresenting);
}
