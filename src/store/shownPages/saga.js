import {startOfToday} from 'date-fns/startOfToday';
import {call, select, takeEvery, takeLatest} from 'redux-saga/effects';
import {insertShownPage, listShownPages} from 'database/shownPageRepository';
import strings from 'localization/strings';
import {withFailureToast} from 'store/effects';
import {selectOpenSheet} from 'store/layout/slice';
import {callMatterRepository, loadForOpenMatter} from 'store/matter/effects';
import {pageShown, shownPagesLoaded, shownPagesRequested} from './slice';

function* loadShownPages() {
  yield call(
    loadForOpenMatter,
    listShownPages,
    shownPagesLoaded,
    startOfToday().getTime(),
  );
}

function* logShownPage({payload: {exhibitId, page}}) {
  yield call(callMatterRepository, insertShownPage, {
    exhibitId,
    page,
    shownAt: Date.now(),
  });
  if ((yield select(selectOpenSheet)) === 'shownToday') {
    yield call(loadShownPages);
  }
}

export function* shownPagesSaga() {
  const {logReadFailed, logWriteFailed} = strings.presenter;
  yield takeLatest(
    shownPagesRequested,
    withFailureToast(loadShownPages, logReadFailed),
  );
  yield takeEvery(pageShown, withFailureToast(logShownPage, logWriteFailed));
}
