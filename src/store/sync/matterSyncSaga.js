import {buffers, channel, eventChannel} from 'redux-saga';
import {
  call,
  delay,
  flush,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {countPendingRecords} from 'database/syncRepository';
import {selectSession} from 'store/account/selectors';
import {importFinished} from 'store/bundleImport/slice';
import {appStateChanged} from 'store/device/slice';
import {callRepository} from 'store/effects';
import {queueChanged} from './actions';
import {SyncErrorCode} from './errors';
import {exchangeRecords} from './exchangeRecords';
import {pendingCountsLoaded, syncFinished, syncRequested} from './slice';

// Groups the keystrokes of a note, or quick strokes, into one request.
const MIN_SYNC_INTERVAL_MS = 500;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60000;
// A WebSocket can die without a close event, as when a router drops an idle connection.
const IDLE_SYNC_INTERVAL_MS = 120000;

// A trigger is the revision that the server announced, or this one, which is after every cursor.
const UNCONDITIONAL_TRIGGER = Infinity;

/** The random part spreads out the tablets that lost the server at the same moment. */
function getRetryDelay(failureCount) {
  const maxDelay = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return maxDelay * (0.5 + Math.random() / 2);
}

/** Puts each announced revision on `triggers` until the WebSocket closes. Returns whether it had opened. */
function* forwardAnnouncements(matterId, triggers) {
  const {backend} = yield getContext('services');
  const session = yield select(selectSession);
  const events = eventChannel(
    emit =>
      backend.subscribeToMatter(session, matterId, {
        onRevision: revision => emit({revision}),
        onClose: error => emit({error}),
      }),
    buffers.expanding(),
  );
  try {
    for (let hasOpened = false; ; hasOpened = true) {
      const {revision, error} = yield take(events);
      if (error) {
        return hasOpened;
      }
      yield put(triggers, revision);
    }
  } finally {
    events.close();
  }
}

/** The sync after each closure reports a refusal, and polls on a network that blocks WebSockets. */
function* keepSocketOpen(matterId, triggers) {
  let failureCount = 0;
  while (true) {
    const hasOpened = yield call(forwardAnnouncements, matterId, triggers);
    failureCount = hasOpened ? 1 : failureCount + 1;
    yield put(triggers, UNCONDITIONAL_TRIGGER);
    yield delay(getRetryDelay(failureCount));
  }
}

/** An import can bring the matter's key or its encrypted revision. */
function isSyncTrigger(action, matterId) {
  const {payload} = action;
  return (
    (queueChanged.match(action) && payload[matterId] > 0) ||
    (syncRequested.match(action) && payload === matterId) ||
    (importFinished.match(action) && payload.result.matterId === matterId) ||
    (appStateChanged.match(action) && payload === 'active')
  );
}

/** Records the outcome of one exchange. Returns the new cursor, or null after a failure. */
function* attemptSync(matterId) {
  try {
    const {revision, refusedCount} = yield call(exchangeRecords, matterId);
    yield put(
      pendingCountsLoaded(yield call(callRepository, countPendingRecords)),
    );
    const errorCode = refusedCount > 0 ? SyncErrorCode.RECORDS_REFUSED : null;
    yield put(syncFinished({matterId, errorCode, syncedAt: Date.now()}));
    return revision;
  } catch (error) {
    yield put(syncFinished({matterId, errorCode: error.code ?? error.name}));
    return null;
  }
}

function* waitForTrigger(triggers, cursorRevision) {
  let revision;
  do {
    revision = yield take(triggers);
  } while (revision <= cursorRevision);
}

/** Syncs one matter at once, then on every change on either side, until it is cancelled. */
export function* matterSyncSaga(matterId) {
  const triggers = channel(buffers.expanding());
  yield fork(keepSocketOpen, matterId, triggers);
  yield takeEvery(
    action => isSyncTrigger(action, matterId),
    () => triggers.put(UNCONDITIONAL_TRIGGER),
  );

  let failureCount = 0;
  while (true) {
    yield flush(triggers);
    const revision = yield call(attemptSync, matterId);
    yield delay(MIN_SYNC_INTERVAL_MS);
    if (revision === null) {
      yield race([take(triggers), delay(getRetryDelay(++failureCount))]);
    } else {
      failureCount = 0;
      yield race([
        call(waitForTrigger, triggers, revision),
        delay(IDLE_SYNC_INTERVAL_MS),
      ]);
    }
  }
}
