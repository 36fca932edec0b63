import {
  call,
  delay,
  fork,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {findLicenceRecord, saveLicenceRecord} from 'database/userRepository';
import {describeLicence} from 'localization/describeLicence';
import strings from 'localization/strings';
import {selectAccount} from 'store/account/selectors';
import {callRepository, withFailureToast} from 'store/effects';
import {matterOpened} from 'store/matter/slice';
import {toastShown} from 'store/toast/slice';
import {selectLicence, selectLicenceRecord} from './selectors';
import {
  addonConfirmed,
  licenceLoaded,
  licenceOptionsOpened,
  licenceReceived,
  licenceTimeAdvanced,
} from './slice';

// The clock is polled because it can jump: the user sets it, or the app resumes after days.
const POLL_INTERVAL_MS = 1000;
const TIME_RESOLUTION_MS = 60000;

function* saveLicence() {
  const account = yield select(selectAccount);
  const record = yield select(selectLicenceRecord);
  yield call(callRepository, saveLicenceRecord, account, record);
}

function* advanceTime() {
  const record = yield select(selectLicenceRecord);
  if (
    !record ||
    Math.abs(Date.now() - record.deviceTime) < TIME_RESOLUTION_MS
  ) {
    return;
  }
  yield put(licenceTimeAdvanced());
  try {
    yield call(saveLicence);
  } catch {
    // It is written again a minute later, and a message each minute would disturb a hearing.
  }
}

/** The app reopens its last matter, so the banner on Matters alone could go unseen. */
function* warnOnFirstOpen() {
  yield take(matterOpened);
  if ((yield select(selectLicence))?.isEndingSoon) {
    const message = describeLicence(yield select(selectLicenceRecord));
    const button = {
      label: strings.licence.options,
      action: licenceOptionsOpened(),
    };
    yield put(toastShown({message, button}));
  }
}

export function* licenceSaga() {
  yield fork(warnOnFirstOpen);
  yield takeEvery(
    [licenceReceived, addonConfirmed],
    withFailureToast(saveLicence, strings.licence.saveFailed),
  );
  yield put(licenceLoaded(yield call(callRepository, findLicenceRecord)));
  while (true) {
    yield call(advanceTime);
    yield delay(POLL_INTERVAL_MS);
  }
}
