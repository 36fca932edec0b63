import {
  call,
  fork,
  getContext,
  put,
  select,
  takeLatest,
} from 'redux-saga/effects';
import {parseCitationLink} from 'domain/citation';
import strings from 'localization/strings';
import {forwardEvents, waitUntil, withFailureToast} from 'store/effects';
import {authenticateForOpening} from 'store/lock/authenticate';
import {selectIsRelockTimerRunning} from 'store/lock/selectors';
import {selectMatter} from 'store/matter/selectors';
import {matterClosed, matterOpenRequested} from 'store/matter/slice';
import {toastShown} from 'store/toast/slice';
import {openLinkTarget} from 'store/viewer/saga';
import {selectIsGuest, workspaceOpened} from 'store/workspace/slice';
import {linkConsumed, linkReceived, selectPendingLink} from './slice';

/** `links` also delivers the URLs of opened files. */
const isAppUrl = url => /^app:/i.test(url);

function createUrlAction(url) {
  const link = parseCitationLink(url);
  return link
    ? linkReceived(link)
    : toastShown({message: strings.citations.malformedLink});
}

function* receiveInitialUrl(links) {
  const url = yield call(links.getInitialUrl);
  if (isAppUrl(url)) {
    yield put(createUrlAction(url));
  }
}

/** Receives app:// links for as long as the app runs, also while no workspace is open. */
export function* linkReceiverSaga() {
  const {links} = yield getContext('services');
  const appUrls = {
    subscribe: listener =>
      links.subscribe(url => isAppUrl(url) && listener(url)),
  };
  yield fork(forwardEvents, appUrls, createUrlAction);
  yield call(
    withFailureToast(receiveInitialUrl, strings.citations.linkFailed),
    links,
  );
}

/** Moves within the open matter without reopening it, which would end a presentation. */
function* followLinkInMatter(matter, target) {
  if (yield call(authenticateForOpening, matter)) {
    yield call(openLinkTarget, target);
  } else {
    yield put(matterClosed());
  }
}

function* followPendingLink() {
  const link = yield select(selectPendingLink);
  if (!link) {
    return;
  }
  // A link arrives before the app is active, when it is not yet decided whether the matter re-locks.
  yield call(waitUntil, state => !selectIsRelockTimerRunning(state));
  const {matterId, ...target} = link;
  const openMatter = yield select(selectMatter);
  const isOpen = matterId === openMatter?.id;
  // A guest's link stays pending, since its matter may belong to the account that signs in next.
  if (isOpen || !(yield select(selectIsGuest))) {
    yield put(linkConsumed());
  }
  if (isOpen) {
    yield call(followLinkInMatter, openMatter, target);
  } else {
    yield put(matterOpenRequested({matterId, target}));
  }
}

export function* externalLinkSaga() {
  yield takeLatest([workspaceOpened, linkReceived], followPendingLink);
}
