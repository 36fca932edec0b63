import {all, call, put, select, takeLatest} from 'redux-saga/effects';
import {listExhibits} from 'database/exhibitRepository';
import {findMatter} from 'database/matterRepository';
import {listParties} from 'database/partyRepository';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {authenticateForOpening} from 'store/lock/authenticate';
import {toastShown} from 'store/toast/slice';
import {selectMatterId} from './selectors';
import {
  matterClosed,
  matterOpened,
  matterOpenRequested,
  matterRefreshed,
  matterRefreshRequested,
} from './slice';

function* loadMatter(matterId) {
  return yield all({
    matter: call(callRepository, findMatter, matterId),
    parties: call(callRepository, listParties, matterId),
    exhibits: call(callRepository, listExhibits, matterId),
  });
}

function* openMatter({payload: {matterId, target}}) {
  const contents = yield call(loadMatter, matterId);
  if (!contents.matter) {
    yield put(matterClosed());
    yield put(toastShown({message: strings.matter.notOnTablet}));
    return;
  }
  const isAllowed = yield call(authenticateForOpening, contents.matter);
  yield put(isAllowed ? matterOpened({...contents, target}) : matterClosed());
}

function* refreshMatter() {
  const matterId = yield select(selectMatterId);
  if (!matterId) {
    return;
  }
  const contents = yield call(loadMatter, matterId);
  if (matterId === (yield select(selectMatterId))) {
    yield put(contents.matter ? matterRefreshed(contents) : matterClosed());
  }
}

export function* matterSaga() {
  yield takeLatest(
    matterOpenRequested,
    withFailureToast(openMatter, strings.matter.openFailed),
  );
  yield takeLatest(
    matterRefreshRequested,
    withFailureToast(refreshMatter, strings.matter.refreshFailed),
  );
}
