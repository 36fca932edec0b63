import {call, put, select, takeEvery, takeLatest} from 'redux-saga/effects';

import {listNotes} from 'database/noteRepository';
import {getNoteId} from 'domain/markup/content';
import {callRepository} from 'store/effects';
import {selectExhibitById, selectMatterId} from 'store/matter/selectors';
import {matterOpened} from 'store/matter/slice';
import {
  applyChanges,
  selectPendingWrites,
  writeQueued,
} from 'store/pendingWrites/slice';
import {teamChangesReceived} from 'store/sync/actions';
import {selectUserId} from 'store/workspace/slice';

import {
  noteChanged,
  notesLoaded,
  notesLoadFailed,
  notesReloadRequested,
} from './slice';

function* loadNotes() {
  const matterId = yield select(selectMatterId);
  if (!matterId) {
    return;
  }
  try {
    const stored = yield call(callRepository, listNotes, matterId);
    const pending = Object.values(
      (yield select(selectPendingWrites)).notes,
    ).filter(note => note.matterId === matterId);
    yield put(notesLoaded(applyChanges(stored, pending)));
  } catch {
    // The note's editor stays closed, so that an unread note cannot be overwritten.
    yield put(notesLoadFailed());
  }
}

function* editNote({payload: {exhibitId, body}}) {
  // A keyboard can report a change after the note's matter has closed or another has opened.
  if (!(yield select(selectExhibitById, exhibitId))) {
    return;
  }
  const matterId = yield select(selectMatterId);
  const authorId = yield select(selectUserId);
  const id = getNoteId(exhibitId, authorId);
  yield put(
    writeQueued({
      notes: [{id, matterId, exhibitId, authorId, body, updatedAt: Date.now()}],
    }),
  );
}

export function* notesSaga() {
  yield takeLatest(
    [matterOpened, teamChangesReceived, notesReloadRequested],
    loadNotes,
  );
  yield takeEvery(noteChanged, editNote);
}
