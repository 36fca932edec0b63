import {
  all,
  call,
  fork,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {listCitingPages, listPageLinks} from 'database/citationLinkRepository';
import {createCitationContent} from 'domain/citation';
import {NavigationCause} from 'domain/navigationCause';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {matterRefreshed} from 'store/matter/slice';
import {waitForDisplay} from 'store/presentation/prioritizeDisplay';
import {toastShown} from 'store/toast/slice';
import {selectLocation, selectOpenExhibit} from 'store/viewer/selectors';
import {pageOpened, pageRequested} from 'store/viewer/slice';
import {recognitionSaga} from './recognitionSaga';
import {
  citationCopyRequested,
  citationsLoaded,
  citingPageRequested,
  linksSaved,
} from './slice';

function* loadCitations() {
  yield call(waitForDisplay);
  const exhibit = yield select(selectOpenExhibit);
  if (!exhibit) {
    return;
  }
  const {id: exhibitId, documentSha256} = exhibit;
  const {page} = yield select(selectLocation);
  const citations = yield all({
    links: call(callRepository, listPageLinks, exhibitId, page),
    citingPages: call(callRepository, listCitingPages, exhibitId),
  });
  yield put(citationsLoaded({exhibitId, documentSha256, page, ...citations}));
}

function* openCitingPage({payload: {sourceDocId, page}}) {
  const cause = NavigationCause.CITED_IN;
  yield put(pageRequested({exhibitId: sourceDocId, page, cause}));
}

function* copyCitation() {
  const {clipboard} = yield getContext('services');
  const {citation, text, html} = createCitationContent(
    yield select(selectOpenExhibit),
    (yield select(selectLocation)).page,
  );
  yield call(clipboard.copyRichText, {text, html});
  yield put(
    toastShown({tone: 'success', message: strings.citations.copied(citation)}),
  );
}

export function* citationsSaga() {
  yield takeLatest(
    [pageOpened, matterRefreshed, linksSaved],
    withFailureToast(loadCitations, strings.citations.loadFailed),
  );
  yield takeEvery(citingPageRequested, openCitingPage);
  yield takeEvery(
    citationCopyRequested,
    withFailureToast(copyCitation, strings.citations.copyFailed),
  );
  yield fork(recognitionSaga);
}
