import {
  call,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {getWorkspaceId} from 'domain/account';
import strings from 'localization/strings';
import {showFailure, withFailureToast} from 'store/effects';
import {selectLicenceRecord} from 'store/licence/selectors';
import {licenceLoaded, licenceReceived} from 'store/licence/slice';
import {selectMatters} from 'store/matters/slice';
import {
  GUEST_WORKSPACE,
  selectWorkspace,
  workspaceRequested,
} from 'store/workspace/slice';
import {
  loadAccount,
  loadSignInDefaults,
  removeAccount,
  saveAccount,
  saveServerUrl,
} from './accountStorage';
import {selectAccount, selectSession} from './selectors';
import {
  accountDialogOpened,
  codeVerified,
  serverUrlChanged,
  signedIn,
  signedOut,
  signInDefaultsLoaded,
  signOutRequested,
} from './slice';

function getWorkspace(account) {
  return {id: getWorkspaceId(account), userId: account.userId};
}

function* restoreSession() {
  const services = yield getContext('services');
  let stored = null;
  try {
    yield put(signInDefaultsLoaded(yield call(loadSignInDefaults, services)));
    stored = yield call(loadAccount, services);
  } catch (error) {
    yield call(showFailure, strings.account.restoreFailed, error);
  }
  if (stored) {
    yield put(signedIn(stored));
  }
  yield put(
    workspaceRequested(stored ? getWorkspace(stored.account) : GUEST_WORKSPACE),
  );
}

/** The account's workspace starts without the sample, so keeping it means importing it there. */
function* switchWorkspace(workspace) {
  const hasTriedSample = (yield select(selectMatters)).some(
    matter => matter.source === 'sample',
  );
  yield put(workspaceRequested(workspace));
  const {payload: storedLicence} = yield take(licenceLoaded);
  const isFirstSignIn = storedLicence === null;
  if (isFirstSignIn && hasTriedSample) {
    yield put(accountDialogOpened('sampleOffer'));
  }
}

/** Signing in again to the open workspace only replaces the token, so an open matter stays open. */
function* signIn({payload: {serverUrl, token, user, serverTime}}) {
  const services = yield getContext('services');
  const account = {serverUrl, userId: user.id, email: user.email};
  yield call(saveAccount, services, account, token);
  yield put(signedIn({account, token}));

  const workspace = getWorkspace(account);
  if (workspace.id !== (yield select(selectWorkspace)).id) {
    yield call(switchWorkspace, workspace);
  }
  yield put(licenceReceived({...user, serverTime}));
}

function* signOut() {
  const services = yield getContext('services');
  const account = yield select(selectAccount);
  const session = yield select(selectSession);
  const summary = {
    email: account.email,
    licenceRecord: yield select(selectLicenceRecord),
  };
  yield call(removeAccount, services, account, summary);
  yield put(workspaceRequested(GUEST_WORKSPACE));
  yield put(signedOut(summary));
  if (session) {
    // Signing out works offline: the token has left the keychain and expires unused.
    services.backend.signOut(session).catch(() => {});
  }
}

function* storeServerUrl({payload: serverUrl}) {
  yield call(saveServerUrl, yield getContext('services'), serverUrl);
}

export function* accountSaga() {
  const {signInFailed, signOutFailed, serverSaveFailed} = strings.account;
  yield takeLatest(codeVerified, withFailureToast(signIn, signInFailed));
  yield takeLeading(signOutRequested, withFailureToast(signOut, signOutFailed));
  yield takeEvery(
    serverUrlChanged,
    withFailureToast(storeServerUrl, serverSaveFailed),
  );
  yield call(restoreSession);
}
