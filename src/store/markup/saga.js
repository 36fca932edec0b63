import {
  all,
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';

import {
  listAuthors,
  listEarlierVersions,
  listMarkedPages,
  listMarkups,
} from 'database/markupRepository';
import {recordEdit, reverseLastEdit} from 'domain/markup/history';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {callMatterRepository} from 'store/matter/effects';
import {selectExhibitById, selectMatterId} from 'store/matter/selectors';
import {matterOpened, matterRefreshed} from 'store/matter/slice';
import {
  applyChanges,
  selectPendingWrites,
  writeCommitted,
  writeQueued,
} from 'store/pendingWrites/slice';
import {teamChangesReceived} from 'store/sync/actions';
import {selectToast, toastCleared, toastShown} from 'store/toast/slice';
import {selectLocation} from 'store/viewer/selectors';
import {pageOpened} from 'store/viewer/slice';
import {selectUserId} from 'store/workspace/slice';

import {selectHistory, selectIsExhibitLoaded} from './selectors';
import {
  earlierMarkupsKept,
  historyChanged,
  markupsDeleteRequested,
  markupsEdited,
  markupsInvalidated,
  markupsLoaded,
  markupSummaryLoaded,
  redoRequested,
  undoRequested,
} from './slice';

function* loadOpenExhibit(action) {
  const exhibitId = (yield select(selectLocation))?.exhibitId;
  if (teamChangesReceived.match(action)) {
    yield put(markupsInvalidated(exhibitId));
  }
  if (!exhibitId || (yield select(selectIsExhibitLoaded, exhibitId))) {
    return;
  }
  const stored = yield call(callMatterRepository, listMarkups, exhibitId);
  const pending = Object.values(
    (yield select(selectPendingWrites)).markups,
  ).filter(markup => markup.exhibitId === exhibitId);
  yield put(markupsLoaded({exhibitId, markups: applyChanges(stored, pending)}));
}

function* loadSummary() {
  const matterId = yield select(selectMatterId);
  if (matterId) {
    const summary = yield all({
      markedPages: call(callRepository, listMarkedPages, matterId),
      earlierVersions: call(callRepository, listEarlierVersions, matterId),
      authors: call(callRepository, listAuthors),
    });
    yield put(markupSummaryLoaded(summary));
  }
}

function* commitEdit(location, {added, removed}, history) {
  const updatedAt = Date.now();
  const tombstones = removed.map(markup => ({
    ...markup,
    updatedAt,
    deleted: true,
  }));
  yield put(writeQueued({markups: [...added, ...tombstones]}));
  yield put(historyChanged({location, history}));
  // A toast's Undo reverses the page's last step, which is no longer the one that it names.
  if (undoRequested.match((yield select(selectToast))?.button?.action)) {
    yield put(toastCleared());
  }
}

function* editMarkups({exhibitId, page, added = [], removed = []}) {
  // A gesture can end after its matter has closed or another has opened.
  if (!(yield select(selectExhibitById, exhibitId))) {
    return;
  }
  const {crypto} = yield getContext('services');
  const matterId = yield select(selectMatterId);
  const authorId = yield select(selectUserId);
  const location = {exhibitId, page};
  const now = Date.now();
  const edit = {
    added: added.map(({id = crypto.randomUUID(), ...content}) => ({
      ...content,
      ...location,
      id,
      matterId,
      authorId,
      createdAt: now,
      updatedAt: now,
    })),
    removed: removed.filter(markup => markup.authorId === authorId),
  };
  if (edit.added.length + edit.removed.length > 0) {
    const history = recordEdit(yield select(selectHistory, location), edit);
    yield call(commitEdit, location, edit, history);
  }
}

function* showUndoToast(message, location) {
  const button = {label: strings.common.undo, action: undoRequested(location)};
  yield put(toastShown({message, button}));
}

function* deleteMarkups({payload: {markups, ...location}}) {
  yield call(editMarkups, {...location, removed: markups});
  yield call(showUndoToast, strings.markup.deleted(markups.length), location);
}

function* keepEarlierMarkups({payload: {markups, ...location}}) {
  const {documentSha256} = yield select(selectExhibitById, location.exhibitId);
  const added = markups.map(({id, ...content}) => ({
    ...content,
    documentSha256,
  }));
  yield call(editMarkups, {...location, added, removed: markups});
  yield call(
    showUndoToast,
    strings.markup.earlier.kept(markups.length, location.page),
    location,
  );
}

function* stepHistory(direction, {payload: location}) {
  const {crypto} = yield getContext('services');
  const previousHistory = yield select(selectHistory, location);
  if (previousHistory[direction].length > 0) {
    const {edit, history} = reverseLastEdit(
      previousHistory,
      direction,
      markup => ({
        ...markup,
        id: crypto.randomUUID(),
        updatedAt: Date.now(),
      }),
    );
    yield call(commitEdit, location, edit, history);
  }
}

const isMarkupCommit = action =>
  writeCommitted.match(action) &&
  Object.keys(action.payload.markups).length > 0;

export function* markupSaga() {
  const {loadFailed} = strings.markup;
  yield takeLatest(
    [pageOpened, teamChangesReceived],
    withFailureToast(loadOpenExhibit, loadFailed),
  );
  yield takeLatest(
    [matterOpened, matterRefreshed, teamChangesReceived, isMarkupCommit],
    withFailureToast(loadSummary, loadFailed),
  );
  yield takeEvery(markupsEdited, ({payload}) => editMarkups(payload));
  yield takeEvery(markupsDeleteRequested, deleteMarkups);
  yield takeEvery(earlierMarkupsKept, keepEarlierMarkups);
  yield takeEvery(undoRequested, stepHistory, 'undo');
  yield takeEvery(redoRequested, stepHistory, 'redo');
}
