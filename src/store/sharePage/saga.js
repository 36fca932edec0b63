import {
  call,
  cancel,
  delay,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';

import {filterSharedMarkups} from 'domain/markup/sharedPage';
import {getPageSource} from 'domain/pageImage';
import strings from 'localization/strings';
import {withFailureToast} from 'store/effects';
import {matterClosed, matterOpened} from 'store/matter/slice';

import {createSharedFiles} from './sharedFiles';
import {
  selectSharePage,
  shareCancelled,
  shareConfirmed,
  shareFinished,
  shareOpened,
  sharePreparationFailed,
  sharePrepared,
  shareScopeChanged,
} from './slice';

/** Android's share sheet closes before the chosen app has read the file. */
const ANDROID_REMOVAL_DELAY_MS = 5 * 60 * 1000;

const getShareDirectory = fileSystem => `${fileSystem.cacheDirectory}/share`;

function* preparePdf(files) {
  const {userId} = yield getContext('workspace');
  const {subject, scope} = yield select(selectSharePage);
  try {
    const path = yield call(
      files.writePdf,
      filterSharedMarkups(subject.markups, scope, userId),
    );
    yield put(sharePrepared(path));
  } catch {
    yield put(sharePreparationFailed());
  }
}

function* sendPdf() {
  const {share} = yield getContext('services');
  const {path} = yield select(selectSharePage);
  yield call(share.shareFile, {path, mimeType: 'application/pdf'});
  yield put(shareFinished());
}

function* runShare({payload: subject}) {
  const services = yield getContext('services');
  const workspace = yield getContext('workspace');
  const files = createSharedFiles(services, {
    directory: `${getShareDirectory(services.fileSystem)}/${services.crypto.randomUUID()}`,
    source: getPageSource(workspace.directory, subject.exhibit, subject.page),
    subject,
  });
  const task = yield takeLatest(shareScopeChanged, preparePdf, files);
  yield put(shareScopeChanged((yield select(selectSharePage)).scope));
  const action = yield take([
    shareFinished,
    shareCancelled,
    matterClosed,
    matterOpened,
  ]);
  yield cancel(task);
  if (shareFinished.match(action) && services.device.platform === 'android') {
    yield race([delay(ANDROID_REMOVAL_DELAY_MS), take(matterClosed)]);
  }
  yield call(files.remove);
}

/** Removes what a terminated app or another account left. */
function* removeAbandonedFiles() {
  const {fileSystem} = yield getContext('services');
  yield call(fileSystem.remove, getShareDirectory(fileSystem));
}

export function* sharePageSaga() {
  const {removeFailed, sendFailed} = strings.sharePage;
  yield takeEvery(shareOpened, withFailureToast(runShare, removeFailed));
  yield takeLeading(shareConfirmed, withFailureToast(sendPdf, sendFailed));
  yield call(withFailureToast(removeAbandonedFiles, removeFailed));
}
