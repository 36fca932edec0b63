import {
  call,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLeading,
} from 'redux-saga/effects';
import {listExhibits} from 'database/exhibitRepository';
import {findMatter} from 'database/matterRepository';
import {listParties} from 'database/partyRepository';
import {parseDrafts, proposeDraft} from 'domain/documentDraft';
import strings from 'localization/strings';
import {ErrorCode} from 'services/errorCodes';
import {
  callRepository,
  getFailureMessage,
  showFailure,
  withFailureToast,
} from 'store/effects';
import {authenticateForOpening} from 'store/lock/authenticate';
import {matterClosed} from 'store/matter/slice';
import {
  getStorageContext,
  refreshChangedMatter,
  retryFailedWrites,
} from 'store/matters/saga';
import {callAsyncOperation} from 'store/sagaBridge';
import {toastShown} from 'store/toast/slice';
import {
  addDocuments,
  readDraftFiles,
  removeAddedDocument,
  removeDraftFiles,
} from './operations';
import {
  additionCancelled,
  additionEnded,
  additionFailed,
  additionProgressed,
  documentRemoveRequested,
  documentsAddRequested,
  draftsProposed,
  draftsRejected,
  draftsSubmitted,
  filesPicked,
  removalAnswered,
  removalProposed,
  selectLateDocuments,
} from './slice';

const text = strings.lateDocuments;

function* proposeDrafts(matterId, files) {
  const services = yield getContext('services');
  const {readableFiles, rejectedFiles} = yield call(
    callAsyncOperation,
    ({signal}) => readDraftFiles(services, files, signal),
    additionCancelled,
  );
  const parties = yield call(callRepository, listParties, matterId);
  const prefixes = parties.flatMap(party => party.prefixes);
  const drafts = readableFiles.map(file => ({
    ...file,
    ...proposeDraft(file.fileName, prefixes),
  }));
  yield put(draftsProposed({drafts, rejectedFiles}));
}

function* saveDrafts(matterId) {
  const storedExhibits = yield call(callRepository, listExhibits, matterId);
  const {status, drafts} = yield select(selectLateDocuments);
  if (status === 'idle') {
    return;
  }
  const results = parseDrafts(matterId, drafts, storedExhibits);
  if (results.some(({errors}) => errors)) {
    yield put(draftsRejected(results));
    return;
  }
  const documents = results.map(({document}) => document);
  const context = yield call(getStorageContext);
  yield call(
    callAsyncOperation,
    ({signal, dispatch}) =>
      addDocuments(context, matterId, documents, {
        signal,
        onProgress: progress => dispatch(additionProgressed(progress)),
      }),
    additionCancelled,
  );
  yield call(refreshChangedMatter, matterId);
  yield put(additionEnded());
  yield put(toastShown({tone: 'success', message: text.added(documents)}));
}

/** Handles submissions of the form until one is saved or the user cancels. */
function* processForm(matterId) {
  while ((yield select(selectLateDocuments)).status === 'editing') {
    const action = yield take([draftsSubmitted, additionCancelled]);
    try {
      if (draftsSubmitted.match(action)) {
        yield call(saveDrafts, matterId);
      }
    } catch (error) {
      yield put(additionFailed(getFailureMessage(text.saveFailed, error)));
    }
  }
}

function* addPickedDocuments({payload: matterId}) {
  const services = yield getContext('services');
  const matter = yield call(callRepository, findMatter, matterId);
  if (!(yield call(authenticateForOpening, matter))) {
    return;
  }
  const files = yield call(services.filePicker.pickPdfFiles);
  if (files.length === 0) {
    return;
  }
  yield put(filesPicked(matter.title));
  try {
    yield call(proposeDrafts, matterId, files);
    yield call(processForm, matterId);
  } catch (error) {
    yield put(additionEnded());
    if (error.code !== ErrorCode.CANCELLED) {
      yield call(showFailure, text.readFailed, error);
    }
  }
  yield call(removeDraftFiles, services);
}

function* confirmAndRemoveDocument({payload: exhibit}) {
  yield put(removalProposed(exhibit));
  if ((yield take(removalAnswered)).payload) {
    yield call(retryFailedWrites);
    yield call(removeAddedDocument, yield call(getStorageContext), exhibit);
    yield call(refreshChangedMatter, exhibit.matterId);
  }
}

/** Leaving a lock screen closes its matter, whose documents must not then show over Matters. */
function* closeDialogs() {
  yield put(additionCancelled());
  yield put(removalAnswered(false));
}

export function* lateDocumentsSaga() {
  yield takeEvery(matterClosed, closeDialogs);
  yield takeLeading(
    documentsAddRequested,
    withFailureToast(addPickedDocuments, text.readFailed),
  );
  yield takeLeading(
    documentRemoveRequested,
    withFailureToast(confirmAndRemoveDocument, text.removeFailed),
  );
  yield call(
    withFailureToast(removeDraftFiles, strings.matters.recoveryFailed),
    yield getContext('services'),
  );
}
