import {
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {listHearingLists} from 'database/hearingListRepository';
import {findMatterState, saveMatterState} from 'database/matterStateRepository';
import {NavigationCause} from 'domain/navigationCause';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {callMatterRepository} from 'store/matter/effects';
import {selectExhibitById, selectMatterId} from 'store/matter/selectors';
import {matterClosed, matterOpened} from 'store/matter/slice';
import {selectPendingWrites} from 'store/pendingWrites/slice';
import {waitForDisplay} from 'store/presentation/prioritizeDisplay';
import {presentRequested} from 'store/presentation/slice';
import {toastShown} from 'store/toast/slice';
import {pageOpened, pageRequested} from 'store/viewer/slice';
import {
  presentFromStopRequested,
  stopOpenRequested,
  stopStepRequested,
} from './actions';
import {watchListEdits} from './editSaga';
import {
  selectActiveList,
  selectCurrentStopId,
  selectCurrentStopIndex,
  selectIsStopUnconfirmed,
  selectStopById,
  selectStops,
} from './selectors';
import {
  currentStopChanged,
  listActivated,
  listsLoaded,
  listsLoadFailed,
  listsReloadRequested,
} from './slice';

const POSITION_STATE = 'hearingListPosition';

function applyUnsavedNotes(lists, {stopNotes}) {
  return lists.map(list => ({
    ...list,
    stops: list.stops.map(stop => ({
      ...stop,
      note: stopNotes[stop.id]?.note ?? stop.note,
    })),
  }));
}

function* loadLists() {
  if (!(yield select(selectMatterId))) {
    return;
  }
  const {crypto} = yield getContext('services');
  try {
    const lists = yield call(callMatterRepository, listHearingLists);
    const position = yield call(
      callMatterRepository,
      findMatterState,
      POSITION_STATE,
    );
    if (lists.length === 0) {
      const name = strings.hearingList.defaultName;
      lists.push({id: crypto.randomUUID(), name, stops: []});
    }
    const pending = yield select(selectPendingWrites);
    yield put(
      listsLoaded({lists: applyUnsavedNotes(lists, pending), position}),
    );
  } catch {
    yield put(listsLoadFailed());
  }
}

function* savePosition() {
  const matterId = yield select(selectMatterId);
  const position = {
    activeListId: (yield select(selectActiveList)).id,
    currentStopId: yield select(selectCurrentStopId),
  };
  yield call(waitForDisplay);
  yield call(
    callRepository,
    saveMatterState,
    matterId,
    POSITION_STATE,
    position,
  );
}

/** Returns why `stop` must be checked before the tribunal sees it, or null. */
function selectStopWarning(state, stop) {
  const exhibit = selectExhibitById(state, stop.exhibitId);
  if (exhibit?.isWithdrawn) {
    return strings.hearingList.checkWithdrawnExhibit(exhibit.label);
  }
  return selectIsStopUnconfirmed(state, stop)
    ? strings.hearingList.checkReplacedPage(exhibit?.label)
    : null;
}

/** Returns whether the stop may be presented without a check. */
function* openStop({payload: stopId}) {
  const stop = yield select(selectStopById, stopId);
  const warning = yield select(selectStopWarning, stop);
  const {exhibitId, page, region} = stop;
  if (warning) {
    const cause = NavigationCause.UNCONFIRMED_STOP;
    yield put(pageRequested({exhibitId, page, cause}));
  } else {
    const cause = NavigationCause.STOP;
    yield put(pageRequested({exhibitId, page, region, cause}));
  }
  // An earlier change of the store would make the tablet render before the display.
  yield take(pageOpened);
  yield put(currentStopChanged(stopId));
  if (warning) {
    yield put(toastShown({message: warning}));
  }
  return !warning;
}

function* stepToStop({payload: step}) {
  const stops = yield select(selectStops);
  const stop = stops[(yield select(selectCurrentStopIndex)) + step];
  if (stop) {
    yield put(stopOpenRequested(stop.id));
  }
}

function* presentFromStop(action) {
  if (yield call(openStop, action)) {
    yield put(presentRequested());
  }
}

export function* hearingListSaga() {
  yield takeLatest(
    [matterOpened, matterClosed, listsReloadRequested],
    loadLists,
  );
  yield takeLatest(
    [currentStopChanged, listActivated],
    withFailureToast(savePosition, strings.hearingList.savePositionFailed),
  );
  yield takeLatest(stopOpenRequested, openStop);
  yield takeEvery(stopStepRequested, stepToStop);
  yield takeLatest(presentFromStopRequested, presentFromStop);
  yield fork(watchListEdits);
}
