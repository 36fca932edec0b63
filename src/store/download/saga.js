import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {ApiError, ApiErrorCode} from 'http/apiError';
import strings from 'localization/strings';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {callBackend} from 'store/account/callBackend';
import {selectSession} from 'store/account/selectors';
import {sessionRejected} from 'store/account/slice';
import {
  importFinished,
  importRequested,
  selectBundleImport,
} from 'store/bundleImport/slice';
import {selectIsOnline} from 'store/device/slice';
import {waitUntil, withFailureToast} from 'store/effects';
import {selectPromptedMatterTitle} from 'store/lock/selectors';
import {selectMatterId} from 'store/matter/selectors';
import {getStorageContext} from 'store/matters/saga';
import {callAsyncOperation} from 'store/sagaBridge';
import {downloadBundle, getRequiredBytes} from './downloadBundle';
import {
  downloadCancelled,
  downloadChanged,
  downloadDiscardRequested,
  downloadImportRequested,
  downloadRemoved,
  downloadRequested,
  isDownloadActive,
  selectDownload,
  selectDownloads,
} from './slice';
import {
  findDownload,
  getDownloadPaths,
  recoverDownloads,
  removeDownload,
} from './storage';

const RETRY_DELAY_MS = 2000;
const MAX_STALLED_ATTEMPTS = 3;

const matchCancellation = matterId => action =>
  downloadCancelled.match(action) && action.payload === matterId;

const selectReservedBytes = (state, matterId) =>
  selectDownloads(state)
    .filter(isDownloadActive)
    .filter(({serverMatter}) => serverMatter.id !== matterId)
    .map(download =>
      getRequiredBytes(download.serverMatter, download.receivedBytes),
    )
    .reduce((sum, byteCount) => sum + byteCount, 0);

/** The import's dialog is modal, so it never opens by itself over a matter or after another import. */
const selectCanStartImport = state =>
  selectMatterId(state) === null &&
  selectPromptedMatterTitle(state) === null &&
  selectBundleImport(state).status === 'idle';

/** Runs `effect`, and throws CANCELLED if the user cancels the matter's download first. */
function* runUntilCancelled(matterId, effect) {
  const [result, cancellation] = yield race([
    effect,
    take(matchCancellation(matterId)),
  ]);
  if (cancellation) {
    throw new ServiceError(ErrorCode.CANCELLED, `${matterId} was cancelled`);
  }
  return result;
}

function* waitForConnection(matterId, delayMs) {
  yield put(downloadChanged({matterId, status: 'waiting'}));
  yield delay(delayMs);
  yield call(waitUntil, selectIsOnline);
  yield put(downloadChanged({matterId, status: 'running'}));
}

/** The list on screen can be older than the server's bundle. */
function* fetchCurrentListing(matterId) {
  if (!(yield select(selectIsOnline))) {
    yield call(waitForConnection, matterId, 0);
  }
  const {matters} = yield call(callBackend, 'listMatters');
  const serverMatter = matters.find(({id}) => id === matterId);
  if (!serverMatter) {
    throw new ApiError(
      ApiErrorCode.MATTER_NOT_FOUND,
      `matter ${matterId} is not listed`,
    );
  }
  return serverMatter;
}

function* transferBundle(serverMatter) {
  const matterId = serverMatter.id;
  const context = yield call(getStorageContext);
  const session = yield select(selectSession);
  if (!session) {
    throw new ApiError(ApiErrorCode.UNAUTHORIZED, 'download needs a session');
  }
  const reservedBytes = yield select(selectReservedBytes, matterId);
  try {
    yield call(
      callAsyncOperation,
      ({signal, dispatch}) =>
        downloadBundle(context, {
          serverMatter,
          session,
          signal,
          reservedBytes,
          onProgress: receivedBytes =>
            dispatch(downloadChanged({matterId, receivedBytes})),
        }),
      matchCancellation(matterId),
    );
  } catch (error) {
    if (error.code === ApiErrorCode.UNAUTHORIZED) {
      yield put(sessionRejected(session));
    }
    throw error;
  }
}

/** Shows the size of what is on disk, which leaves out an interrupted segment, and returns it. */
function* refreshReceivedBytes(matterId) {
  const context = yield call(getStorageContext);
  const stored = yield call(findDownload, context, matterId);
  const receivedBytes = stored?.receivedBytes ?? 0;
  yield put(downloadChanged({matterId, receivedBytes}));
  return receivedBytes;
}

/** Resumes after a lost connection, until several attempts in a row store nothing. */
function* transferWithRetries(serverMatter) {
  const matterId = serverMatter.id;
  let storedBytes = 0;
  let stalledCount = 0;
  while (true) {
    try {
      return yield call(transferBundle, serverMatter);
    } catch (error) {
      const previousBytes = storedBytes;
      storedBytes = yield call(refreshReceivedBytes, matterId);
      stalledCount = storedBytes > previousBytes ? 0 : stalledCount + 1;
      if (
        error.code !== ErrorCode.NETWORK ||
        stalledCount === MAX_STALLED_ATTEMPTS
      ) {
        throw error;
      }
    }
    const wait = call(waitForConnection, matterId, RETRY_DELAY_MS);
    yield call(runUntilCancelled, matterId, wait);
  }
}

function* importDownload(matterId) {
  const {workspace} = yield call(getStorageContext);
  const {serverMatter} = yield select(selectDownload, matterId);
  yield put(
    importRequested({
      source: 'server',
      path: getDownloadPaths(workspace, matterId).bundle,
      name: serverMatter.title,
      serverMatterId: matterId,
    }),
  );
}

function* discardDownload(matterId) {
  yield call(removeDownload, yield call(getStorageContext), matterId);
  yield put(downloadRemoved(matterId));
}

function* stopDownload(matterId, {code, details}) {
  const isCancelled = code === ErrorCode.CANCELLED;
  const failure = isCancelled ? null : {code, details};
  yield put(downloadChanged({matterId, status: 'stopped', failure}));
  const {receivedBytes} = yield select(selectDownload, matterId);
  if (isCancelled && receivedBytes === 0) {
    yield put(downloadDiscardRequested(matterId));
  }
}

function* runDownload({payload: listedMatter}) {
  const matterId = listedMatter.id;
  const previous = yield select(selectDownload, matterId);
  if (isDownloadActive(previous)) {
    return;
  }
  yield put(
    downloadChanged({
      matterId,
      serverMatter: previous?.serverMatter ?? listedMatter,
      status: 'running',
      failure: null,
    }),
  );
  try {
    const listing = call(fetchCurrentListing, matterId);
    const serverMatter = yield call(runUntilCancelled, matterId, listing);
    yield put(downloadChanged({matterId, serverMatter}));
    yield call(transferWithRetries, serverMatter);
  } catch (error) {
    yield call(stopDownload, matterId, error);
    return;
  }
  yield put(downloadChanged({matterId, status: 'ready'}));
  if (yield select(selectCanStartImport)) {
    yield call(importDownload, matterId);
  }
}

/** A download stays ready after a cancelled passphrase or a lack of storage. */
function* removeImportedDownload({payload: {request, result}}) {
  const isUsedUp = Boolean(result.matterId || result.failure?.isBundleCorrupt);
  if (request.source === 'server' && isUsedUp) {
    yield call(discardDownload, request.serverMatterId);
  }
}

function* discardStoppedDownload({payload: matterId}) {
  if (!isDownloadActive(yield select(selectDownload, matterId))) {
    yield call(discardDownload, matterId);
  }
}

function* restoreDownloads() {
  const downloads = yield call(recoverDownloads, yield call(getStorageContext));
  for (const {isComplete, ...download} of downloads) {
    const status = isComplete ? 'ready' : 'stopped';
    const matterId = download.serverMatter.id;
    yield put(downloadChanged({matterId, status, ...download}));
  }
}

export function* downloadSaga() {
  const {discardFailed, restoreFailed} = strings.download;
  const requests = yield actionChannel(downloadRequested, buffers.expanding());
  yield call(withFailureToast(restoreDownloads, restoreFailed));
  yield takeEvery(requests, runDownload);
  yield takeEvery(downloadImportRequested, ({payload: matterId}) =>
    importDownload(matterId),
  );
  yield takeEvery(
    downloadDiscardRequested,
    withFailureToast(discardStoppedDownload, discardFailed),
  );
  yield takeEvery(
    importFinished,
    withFailureToast(removeImportedDownload, discardFailed),
  );
}
