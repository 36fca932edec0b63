import {
  call,
  put,
  select,
  takeEvery,
  takeLatest,
  throttle,
} from 'redux-saga/effects';
import {NavigationCause} from 'domain/navigationCause';
import {
  selectActiveTab,
  selectIsPanelOpen,
  sheetOpened,
  tabOpened,
} from 'store/layout/slice';
import {callMatterRepository} from 'store/matter/effects';
import {selectExhibits} from 'store/matter/selectors';
import {matterClosed, matterOpened, matterRefreshed} from 'store/matter/slice';
import {pageRecognitionFinished} from 'store/ocr/slice';
import {localChangeSaved, teamChangesReceived} from 'store/sync/actions';
import {pageRequested} from 'store/viewer/slice';
import {
  findEarlyResults,
  RESULT_BATCH_SIZE,
  searchMatter,
} from './searchMatter';
import {
  moreResultsRequested,
  partyFilterChanged,
  queryChanged,
  resultOpened,
  resultsLoaded,
  searchFailed,
  searchRefreshRequested,
  selectSearch,
} from './slice';

const REFRESH_INTERVAL_MS = 500;

const isNewSearch = ({query, partyFilter, criteria}) =>
  criteria?.query !== query || criteria.partyFilter !== partyFilter;

/** Returns the `{offset, limit}` of the results that `action` loads. */
function getResultRange(action, search) {
  const loadedCount = isNewSearch(search) ? 0 : search.results.length;
  if (!moreResultsRequested.match(action)) {
    return {offset: 0, limit: Math.max(loadedCount, RESULT_BATCH_SIZE)};
  }
  // This request cancels a running refresh, so it must load that refresh's results too.
  return search.status === 'ready'
    ? {offset: loadedCount, limit: RESULT_BATCH_SIZE}
    : {offset: 0, limit: loadedCount + RESULT_BATCH_SIZE};
}

function* runSearch(action) {
  const search = yield select(selectSearch);
  if (search.status === 'idle') {
    return;
  }
  const criteria = {query: search.query, partyFilter: search.partyFilter};
  const {offset, limit} = getResultRange(action, search);
  const request = {...criteria, exhibits: yield select(selectExhibits)};
  try {
    const results =
      isNewSearch(search) &&
      (yield call(callMatterRepository, findEarlyResults, request));
    if (results) {
      yield put(resultsLoaded({criteria, offset, results, totalCount: null}));
    }
    const response = yield call(callMatterRepository, searchMatter, {
      ...request,
      offset,
      limit,
    });
    yield put(resultsLoaded({criteria, offset, ...response}));
  } catch {
    yield put(searchFailed());
  }
}

function* refreshVisibleResults() {
  const isVisible =
    (yield select(selectIsPanelOpen)) &&
    (yield select(selectActiveTab)) === 'search';
  if (isVisible && (yield select(selectSearch)).status !== 'idle') {
    yield put(searchRefreshRequested());
  }
}

function* openResult({payload: {kind, exhibitId, page = 1}}) {
  const cause = NavigationCause.SEARCH_RESULT;
  yield put(pageRequested({exhibitId, page, cause}));
  if (kind === 'note') {
    yield put(sheetOpened('note'));
  }
}

export function* searchSaga() {
  yield takeLatest(
    [
      queryChanged,
      partyFilterChanged,
      searchRefreshRequested,
      moreResultsRequested,
      // These two only cancel the running search, since they reset the slice.
      matterOpened,
      matterClosed,
    ],
    runSearch,
  );
  yield takeEvery([tabOpened, matterRefreshed], refreshVisibleResults);
  yield throttle(
    REFRESH_INTERVAL_MS,
    [pageRecognitionFinished, localChangeSaved, teamChangesReceived],
    refreshVisibleResults,
  );
  yield takeEvery(resultOpened, openResult);
}
