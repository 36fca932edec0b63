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
import {getStorageContext} from 'store/matters/saga';
import {selectMatters} from 'store/matters/slice';
import {deleteMatter} from 'store/matters/storage';
import {
  selectHasWriteFailed,
  writeRetryRequested,
} from 'store/pendingWrites/slice';
import {toastShown} from 'store/toast/slice';
import {
  GUEST_WORKSPACE,
  selectIsGuest,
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
  guestSampleRemovalEnded,
  guestSampleRemovalRequested,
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

/** The guest's copy of the sample is removed in any case. Keeping it imports it for the account. */
function* switchWorkspace(workspace) {
  const sample = (yield select(selectMatters)).find(
    matter => matter.source === 'sample',
  );
  const hasTriedSample = sample && (yield select(selectIsGuest));
  if (hasTriedSample) {
    yield put(guestSampleRemovalRequested(sample.id));
    yield take(guestSampleRemovalEnded);
  }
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
  // Markings and notes whose write failed exist only in the store, which signing out discards.
  if (yield select(selectHasWriteFailed)) {
    const button = {label: strings.common.save, action: writeRetryRequested()};
    yield put(
      toastShown({tone: 'error', message: strings.account.unsavedWork, button}),
    );
    return;
  }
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

/** Runs in a workspace, whose database `accountSaga` cannot reach. */
export function* guestSampleSaga() {
  const {payload: matterId} = yield take(guestSampleRemovalRequested);
  const context = yield call(getStorageContext);
  // A fictional matter that stays behind is no reason to refuse a sign-in.
  yield Promise.allSettled([deleteMatter(context, matterId)]);
  yield put(guestSampleRemovalEnded());
}
