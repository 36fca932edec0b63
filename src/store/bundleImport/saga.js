import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeLeading,
} from 'redux-saga/effects';
import sampleSeed from 'assets/sample/seed.json';
import {listMatters} from 'database/matterRepository';
import strings from 'localization/strings';
import {ErrorCode} from 'services/errorCodes';
import {callRepository, withFailureToast} from 'store/effects';
import {authenticateForMatter} from 'store/lock/authenticate';
import {matterOpenRequested} from 'store/matter/slice';
import {
  getStorageContext,
  refreshChangedMatter,
  retryFailedWrites,
} from 'store/matters/saga';
import {callAsyncOperation} from 'store/sagaBridge';
import {describeFailure} from './describeFailure';
import {importBundle} from './pipeline/importBundle';
import {
  bundlePickRequested,
  bundleSummarized,
  confirmationRequested,
  importCancelled,
  importDismissed,
  importFinished,
  importProgressed,
  importRequested,
  importStarted,
  passphraseRequested,
  passphraseSubmitted,
  sameRevisionConfirmed,
  sampleImportRequested,
  sampleOpenRequested,
  selectBundleImport,
} from './slice';

/** Dispatches `question` and returns the `answer` action, or null if the user cancels. */
function* askUser(question, answer) {
  if ((yield select(selectBundleImport)).status === 'cancelling') {
    return null;
  }
  yield put(question);
  const action = yield take([answer, importCancelled]);
  return answer.match(action) ? action : null;
}

function createCallbacks({signal, runEffect, dispatch}) {
  const ask = (question, answer) => runEffect(call(askUser, question, answer));
  return {
    signal,
    onProgress: progress => dispatch(importProgressed(progress)),
    onSummary: summary => dispatch(bundleSummarized(summary)),
    requestPassphrase: async attempt =>
      (await ask(passphraseRequested(attempt), passphraseSubmitted))?.payload ??
      null,
    confirmSameRevision: () =>
      ask(confirmationRequested(), sameRevisionConfirmed),
    authenticate: matter => runEffect(call(authenticateForMatter, matter)),
  };
}

function* runImport(request) {
  yield call(retryFailedWrites);
  const context = yield call(getStorageContext);
  try {
    return yield call(
      callAsyncOperation,
      bridge => importBundle(context, request, createCallbacks(bridge)),
      importCancelled,
    );
  } catch (error) {
    return error.code === ErrorCode.CANCELLED
      ? {outcome: 'cancelled'}
      : {outcome: 'failed', failure: describeFailure(error)};
  }
}

function* processRequests() {
  const requests = yield actionChannel(importRequested, buffers.expanding());
  while (true) {
    const {payload: request} = yield take(requests);
    yield put(importStarted(request));
    const result = yield call(runImport, request);
    if (result.matterId) {
      yield call(refreshChangedMatter, result.matterId);
    }
    yield put(importFinished({request, result}));
    if ((yield select(selectBundleImport)).status !== 'idle') {
      yield take(importDismissed);
    }
  }
}

/**
 * Imports the `request` of `importBundle` with the import dialog, after any earlier request.
 * @returns {{outcome: 'imported'|'updated'|'unchanged'|'cancelled'|'failed', matterId?: string,
 *   failure?: {title: string, message: string, isBundleCorrupt: boolean}}}
 */
function* requestImport(request) {
  yield put(importRequested(request));
  const {payload} = yield take(
    action =>
      importFinished.match(action) && action.payload.request === request,
  );
  return payload.result;
}

function* pickBundle() {
  const {filePicker} = yield getContext('services');
  const file = yield call(filePicker.pickBundleFile);
  if (file) {
    yield put(importRequested({source: 'file', file}));
  }
}

function* provideSample(action) {
  const matters = yield call(callRepository, listMatters);
  const matterId =
    matters.find(matter => matter.source === 'sample')?.id ??
    (yield call(requestImport, {source: 'sample', seed: sampleSeed})).matterId;
  if (matterId && sampleOpenRequested.match(action)) {
    yield put(matterOpenRequested({matterId}));
  }
}

export function* bundleImportSaga() {
  yield fork(processRequests);
  yield takeLeading(
    bundlePickRequested,
    withFailureToast(pickBundle, strings.bundleImport.pickFailed),
  );
  yield takeLeading(
    [sampleImportRequested, sampleOpenRequested],
    withFailureToast(provideSample, strings.matter.openFailed),
  );
}
