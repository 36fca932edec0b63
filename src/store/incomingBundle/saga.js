import {
  all,
  call,
  getContext,
  put,
  select,
  takeEvery,
} from 'redux-saga/effects';
import strings from 'localization/strings';
import {importRequested} from 'store/bundleImport/slice';
import {forwardEvents, withFailureToast} from 'store/effects';
import {selectIsGuest, workspaceOpened} from 'store/workspace/slice';
import {fileOpened, openedFilesCleared, selectIncomingBundle} from './slice';

const isFileUrl = url => /^(file|content):/i.test(url ?? '');

function* receiveInitialFile(links) {
  const url = yield call(links.getInitialUrl);
  if (isFileUrl(url)) {
    yield put(fileOpened(url));
  }
}

/** Runs as long as the app, so that a file which arrives before sign-in is not missed. */
export function* openedFilesSaga() {
  const {links} = yield getContext('services');
  const fileLinks = {
    subscribe: listener =>
      links.subscribe(url => isFileUrl(url) && listener(url)),
  };
  yield all([
    call(forwardEvents, fileLinks, fileOpened),
    call(
      withFailureToast(receiveInitialFile, strings.bundleImport.pickFailed),
      links,
    ),
  ]);
}

function* importFile(uri) {
  const {filePicker} = yield getContext('services');
  const file = yield call(filePicker.describeFile, uri);
  yield put(importRequested({source: 'file', file}));
}

function* importOpenedFiles() {
  const {uris} = yield select(selectIncomingBundle);
  if (uris.length === 0 || (yield select(selectIsGuest))) {
    return;
  }
  yield put(openedFilesCleared());
  for (const uri of uris) {
    yield call(
      withFailureToast(importFile, strings.bundleImport.pickFailed),
      uri,
    );
  }
}

export function* incomingBundleSaga() {
  yield takeEvery([workspaceOpened, fileOpened], importOpenedFiles);
}
