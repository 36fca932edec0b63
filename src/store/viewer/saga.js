import {
  all,
  call,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {findMatterState, saveMatterState} from 'database/matterStateRepository';
import {clamp} from 'domain/clamp';
import {NavigationCause} from 'domain/navigationCause';
import strings from 'localization/strings';
import {callRepository, showFailure, withFailureToast} from 'store/effects';
import {
  selectExhibitById,
  selectExhibits,
  selectExhibitsById,
  selectExhibitsByLabel,
  selectMatterId,
} from 'store/matter/selectors';
import {matterOpened, matterRefreshed} from 'store/matter/slice';
import {waitForDisplay} from 'store/presentation/prioritizeDisplay';
import {toastShown} from 'store/toast/slice';
import {
  getRotationKey,
  selectBackStack,
  selectBackTarget,
  selectLocation,
  selectOpenExhibit,
  selectRegion,
  selectRotations,
} from './selectors';
import {
  backRequested,
  backStackPruned,
  labelRequested,
  pageClosed,
  pageOpened,
  pageRequested,
  pageTurnRequested,
  regionChanged,
  rotationRequested,
  rotationsChanged,
} from './slice';

const POSITION_STATE = 'viewerPosition';
const ROTATIONS_STATE = 'pageRotations';

function* openPage({payload: {exhibitId, page, region = null, cause}}) {
  const exhibit = yield select(selectExhibitById, exhibitId);
  if (!exhibit) {
    yield put(toastShown({message: strings.viewer.notInBundle}));
    return;
  }
  const clampedPage = clamp(page, 1, exhibit.pageCount);
  const wasClamped = clampedPage !== page;
  yield put(
    pageOpened({
      exhibitId,
      page: clampedPage,
      region: wasClamped ? null : region,
      cause,
      wasClamped,
    }),
  );
  if (page > exhibit.pageCount) {
    yield put(toastShown({message: strings.viewer.clamped(exhibit, page)}));
  }
}

function* openLabel({payload: {label, page, cause}}) {
  const exhibit = (yield select(selectExhibitsByLabel)).get(label);
  yield put(pageRequested({exhibitId: exhibit?.id, page: page ?? 1, cause}));
}

function* turnPage({payload: step}) {
  const exhibit = yield select(selectOpenExhibit);
  const page = (yield select(selectLocation))?.page + step;
  if (exhibit && page >= 1 && page <= exhibit.pageCount) {
    const cause = NavigationCause.PAGE_TURN;
    yield put(pageRequested({exhibitId: exhibit.id, page, cause}));
  }
}

function* goBack() {
  const target = yield select(selectBackTarget);
  if (target) {
    yield put(pageRequested({...target, cause: NavigationCause.BACK}));
  }
}

/** Opens `position` if its exhibit is still in the matter, and otherwise the first exhibit. */
function* restorePosition(position) {
  const cause = NavigationCause.RESTORE;
  const [firstExhibit] = yield select(selectExhibits);
  if (yield select(selectExhibitById, position?.exhibitId)) {
    yield put(pageRequested({...position, cause}));
  } else if (firstExhibit) {
    yield put(pageRequested({exhibitId: firstExhibit.id, page: 1, cause}));
  } else {
    yield put(pageClosed());
  }
}

function* loadSavedState(matterId) {
  try {
    return yield all([
      call(callRepository, findMatterState, matterId, POSITION_STATE),
      call(callRepository, findMatterState, matterId, ROTATIONS_STATE),
    ]);
  } catch (error) {
    yield call(showFailure, strings.viewer.restoreFailed, error);
    return [];
  }
}

function selectLinkedExhibit(state, {label, exhibitId}) {
  return (
    selectExhibitsByLabel(state).get(label) ??
    selectExhibitById(state, exhibitId)
  );
}

/** Opens the `target` of an app:// link: `{label, page}`, or `{exhibitId, page}` for a brief. */
export function* openLinkTarget(target) {
  const exhibit = yield select(selectLinkedExhibit, target);
  const cause = NavigationCause.EXTERNAL_LINK;
  yield put(pageRequested({exhibitId: exhibit?.id, page: target.page, cause}));
}

function* restoreViewer({payload: {matter, target}}) {
  const [position, rotations] = yield call(loadSavedState, matter.id);
  if (matter.id !== (yield select(selectMatterId))) {
    return;
  }
  yield put(rotationsChanged(rotations ?? {}));
  const hasTarget = target && (yield select(selectLinkedExhibit, target));
  if (!(yield select(selectLocation)) && (position || !hasTarget)) {
    yield call(restorePosition, position);
  }
  if (target) {
    yield call(openLinkTarget, target);
  }
}

/** A refresh may shorten or remove the open exhibit or a target of Back, or add the first exhibit. */
function* followRefresh() {
  const exhibitsById = yield select(selectExhibitsById);
  const hasPage = position =>
    position.page <= exhibitsById.get(position.exhibitId)?.pageCount;
  yield put(backStackPruned((yield select(selectBackStack)).filter(hasPage)));
  const location = yield select(selectLocation);
  if (!location || !hasPage(location)) {
    yield call(restorePosition, location);
  }
}

function* savePosition() {
  yield call(waitForDisplay);
  const location = yield select(selectLocation);
  if (location) {
    const matterId = yield select(selectMatterId);
    const position = {...location, region: yield select(selectRegion)};
    yield call(
      callRepository,
      saveMatterState,
      matterId,
      POSITION_STATE,
      position,
    );
  }
}

function* rotatePage() {
  const {page} = yield select(selectLocation);
  const key = getRotationKey(yield select(selectOpenExhibit), page);
  const previousRotations = yield select(selectRotations);
  const rotations = {
    ...previousRotations,
    [key]: ((previousRotations[key] ?? 0) + 90) % 360,
  };
  const matterId = yield select(selectMatterId);
  yield put(rotationsChanged(rotations));
  yield call(
    callRepository,
    saveMatterState,
    matterId,
    ROTATIONS_STATE,
    rotations,
  );
}

/** Reports one failure of a series, so that a full disk does not raise a toast at every page turn. */
function* watchPosition() {
  let hasReportedFailure = false;
  yield takeEvery([pageOpened, regionChanged], function* saveAndReport() {
    try {
      yield call(savePosition);
      hasReportedFailure = false;
    } catch (error) {
      if (!hasReportedFailure) {
        hasReportedFailure = true;
        yield call(showFailure, strings.viewer.savePositionFailed, error);
      }
    }
  });
}

export function* viewerSaga() {
  yield takeEvery(pageRequested, openPage);
  yield takeEvery(labelRequested, openLabel);
  yield takeEvery(pageTurnRequested, turnPage);
  yield takeEvery(backRequested, goBack);
  yield takeEvery(
    rotationRequested,
    withFailureToast(rotatePage, strings.viewer.saveRotationFailed),
  );
  yield takeLatest(matterOpened, restoreViewer);
  yield takeEvery(matterRefreshed, followRefresh);
  yield call(watchPosition);
}
