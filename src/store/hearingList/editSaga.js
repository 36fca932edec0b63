import {call, getContext, put, select, takeEvery} from 'redux-saga/effects';
import {
  deleteHearingList,
  saveHearingList,
} from 'database/hearingListRepository';
import strings from 'localization/strings';
import {callRepository, showFailure} from 'store/effects';
import {callMatterRepository} from 'store/matter/effects';
import {selectMatterId} from 'store/matter/selectors';
import {writeQueued} from 'store/pendingWrites/slice';
import {toastShown} from 'store/toast/slice';
import {
  selectLocation,
  selectOpenExhibit,
  selectRegion,
} from 'store/viewer/selectors';
import {
  listDeleteRequested,
  listSaveRequested,
  stopAddRequested,
  stopMoveRequested,
  stopNoteChanged,
  stopNoteEditorOpened,
  stopRemoveRequested,
  stopRestoreRequested,
  stopUpdateRequested,
} from './actions';
import {
  selectActiveList,
  selectCurrentStopId,
  selectLists,
  selectStops,
} from './selectors';
import {
  currentStopChanged,
  listActivated,
  listChanged,
  listDeleted,
  listsReloadRequested,
} from './slice';

/** Shows `list` at once, so that a dropped stop does not jump back while it is written. */
function* storeList(list) {
  yield put(listChanged(list));
  yield call(callMatterRepository, saveHearingList, list);
}

function* storeStops(stops) {
  yield call(storeList, {...(yield select(selectActiveList)), stops});
}

function* getOpenPageFields() {
  const {exhibitId, page} = yield select(selectLocation);
  const {documentSha256} = yield select(selectOpenExhibit);
  return {exhibitId, documentSha256, page, region: yield select(selectRegion)};
}

function* addStop() {
  const {crypto} = yield getContext('services');
  const stop = {
    id: crypto.randomUUID(),
    note: '',
    ...(yield call(getOpenPageFields)),
  };
  const {name, stops} = yield select(selectActiveList);
  yield call(storeStops, [...stops, stop]);
  yield put(
    toastShown({
      tone: 'success',
      message: strings.hearingList.stopAdded(stops.length + 1, name),
      button: {
        label: strings.hearingList.addNote,
        action: stopNoteEditorOpened(stop.id),
      },
    }),
  );
}

function* updateStop({payload: stopId}) {
  const fields = yield call(getOpenPageFields);
  const stops = yield select(selectStops);
  yield call(
    storeStops,
    stops.map(stop => (stop.id === stopId ? {...stop, ...fields} : stop)),
  );
}

function* moveStop({payload: {stopId, toIndex}}) {
  const stops = yield select(selectStops);
  const movedStop = stops.find(({id}) => id === stopId);
  const otherStops = stops.filter(stop => stop !== movedStop);
  yield call(storeStops, otherStops.toSpliced(toIndex, 0, movedStop));
}

function* removeStop({payload: stopId}) {
  const {id: listId, stops} = yield select(selectActiveList);
  const index = stops.findIndex(({id}) => id === stopId);
  if (stopId === (yield select(selectCurrentStopId))) {
    yield put(currentStopChanged(stops[index - 1]?.id ?? null));
  }
  yield call(storeStops, stops.toSpliced(index, 1));
  yield put(
    toastShown({
      message: strings.hearingList.stopRemoved,
      button: {
        label: strings.common.undo,
        action: stopRestoreRequested({listId, stop: stops[index], index}),
      },
    }),
  );
}

function* restoreStop({payload: {listId, stop, index}}) {
  const list = (yield select(selectLists)).find(({id}) => id === listId);
  yield call(storeList, {...list, stops: list.stops.toSpliced(index, 0, stop)});
}

/** The default list has no row until its first stop, so it is stored before a second list joins it. */
function* saveList({payload: list}) {
  yield call(storeList, yield select(selectActiveList));
  yield call(storeList, list);
  yield put(listActivated(list.id));
}

function* deleteList({payload: list}) {
  yield call(callRepository, deleteHearingList, list.id);
  yield put(listDeleted(list.id));
  yield put(
    toastShown({
      message: strings.hearingList.listDeleted(list.name),
      button: {label: strings.common.undo, action: listSaveRequested(list)},
    }),
  );
}

function* saveNote({payload: {stopId, note}}) {
  const matterId = yield select(selectMatterId);
  yield put(writeQueued({stopNotes: [{id: stopId, matterId, note}]}));
}

/** After a failed write, the screen returns to what the database holds. */
function withReloadOnFailure(saga) {
  return function* runWithReloadOnFailure(action) {
    try {
      yield call(saga, action);
    } catch (error) {
      yield call(showFailure, strings.hearingList.saveFailed, error);
      yield put(listsReloadRequested());
    }
  };
}

export function* watchListEdits() {
  yield takeEvery(stopAddRequested, withReloadOnFailure(addStop));
  yield takeEvery(stopUpdateRequested, withReloadOnFailure(updateStop));
  yield takeEvery(stopMoveRequested, withReloadOnFailure(moveStop));
  yield takeEvery(stopRemoveRequested, withReloadOnFailure(removeStop));
  yield takeEvery(stopRestoreRequested, withReloadOnFailure(restoreStop));
  yield takeEvery(listSaveRequested, withReloadOnFailure(saveList));
  yield takeEvery(listDeleteRequested, withReloadOnFailure(deleteList));
  yield takeEvery(stopNoteChanged, saveNote);
}
