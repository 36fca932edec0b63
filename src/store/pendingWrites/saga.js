import {call, getContext, put, select, takeEvery} from 'redux-saga/effects';

import {buildStopNoteWrite} from 'database/hearingListRepository';
import {buildMarkupWrite} from 'database/markupRepository';
import {buildNoteWrite} from 'database/noteRepository';
import strings from 'localization/strings';
import {appStateChanged} from 'store/device/slice';
import {showFailure} from 'store/effects';
import {localChangeSaved} from 'store/sync/actions';

import {
  selectHasWriteFailed,
  selectPendingWrites,
  writeCommitted,
  writeFailed,
  writeQueued,
  writeRetryRequested,
} from './slice';

function* writePendingRecords(action) {
  const {database} = yield getContext('workspace');
  const pending = yield select(selectPendingWrites);
  try {
    yield call(database.executeBatch, [
      ...Object.values(pending.markups).map(buildMarkupWrite),
      ...Object.values(pending.notes).map(buildNoteWrite),
      ...Object.values(pending.stopNotes).map(buildStopNoteWrite),
    ]);
  } catch (error) {
    // A banner stays while the failure lasts, so typing does not raise a toast at every key.
    const isReported = yield select(selectHasWriteFailed);
    yield put(writeFailed());
    if (!isReported || writeRetryRequested.match(action)) {
      yield call(showFailure, strings.markup.saveFailed, error);
    }
    return;
  }
  yield put(writeCommitted(pending));
  yield put(localChangeSaved());
}

/** The system can end a background app, and a user who returns may have freed storage. */
function* retryFailedWrite(action) {
  if (yield select(selectHasWriteFailed)) {
    yield call(writePendingRecords, action);
  }
}

export function* pendingWritesSaga() {
  yield takeEvery(appStateChanged, retryFailedWrite);
  yield takeEvery([writeQueued, writeRetryRequested], writePendingRecords);
}
