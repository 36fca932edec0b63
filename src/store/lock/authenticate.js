import {call, getContext, put, select} from 'redux-saga/effects';
import {getMatterKeyName} from 'domain/secretNames';
import strings from 'localization/strings';
import {ErrorCode} from 'services/errorCodes';
import {selectMatterId} from 'store/matter/selectors';
import {toastCleared, toastShown} from 'store/toast/slice';
import {unwrapMatterKey} from './matterKey';
import {selectIsMatterLocked} from './selectors';
import {matterUnlocked, unlockPromptClosed, unlockPromptOpened} from './slice';

/** By key name. A link that arrives during a prompt waits for it, since a second prompt would cancel both. */
const pendingAuthentications = new Map();

function authenticateOnce(services, keyName, promptTitle) {
  if (!pendingAuthentications.has(keyName)) {
    pendingAuthentications.set(
      keyName,
      unwrapMatterKey(services, keyName, promptTitle).finally(() =>
        pendingAuthentications.delete(keyName),
      ),
    );
  }
  return pendingAuthentications.get(keyName);
}

export function* showAuthenticationFailure(error) {
  if (error.code !== ErrorCode.CANCELLED) {
    const message = strings.lock.errors[error.code] ?? strings.lock.failed;
    yield put(toastShown({tone: 'error', message}));
  }
}

/** Returns true if `matter` has no lock or the user authenticates. It tells the user of a failure. */
export function* authenticateForMatter(matter) {
  if (!matter.locked) {
    return true;
  }
  const services = yield getContext('services');
  const workspace = yield getContext('workspace');
  try {
    yield call(
      authenticateOnce,
      services,
      getMatterKeyName(workspace.id, matter.id),
      strings.lock.unlockPrompt(matter.title),
    );
    return true;
  } catch (error) {
    if (yield select(selectIsMatterLocked)) {
      // A toast raised behind the lock screen can name an exhibit, and Matters would show it.
      yield put(toastCleared());
    }
    yield call(showAuthenticationFailure, error);
    return false;
  }
}

/** Like `authenticateForMatter`, behind the lock screen. The matter that is open and unlocked needs no prompt. */
export function* authenticateForOpening(matter) {
  const isOpen = matter.id === (yield select(selectMatterId));
  if (!matter.locked || (isOpen && !(yield select(selectIsMatterLocked)))) {
    return true;
  }
  yield put(unlockPromptOpened(matter.title));
  try {
    const isAuthenticated = yield call(authenticateForMatter, matter);
    if (isAuthenticated && isOpen) {
      yield put(matterUnlocked());
    }
    return isAuthenticated;
  } finally {
    yield put(unlockPromptClosed());
  }
}
