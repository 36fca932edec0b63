import {
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {findRecognizedWords} from 'database/ocrRepository';
import {getPageSource} from 'domain/pageImage';
import {callRepository} from 'store/effects';
import {pageRecognitionFinished} from 'store/ocr/slice';
import {
  pageWordsLoaded,
  pageWordsRequested,
  selectPageWordsRequest,
} from './slice';

/**
 * Returns a page's word boxes: the recognized words of a scan, otherwise those of the PDF, which
 * `readEmbeddedWords(source)` returns for a PageSource.
 */
export function* loadPageWords(exhibit, page, readEmbeddedWords) {
  const {directory} = yield getContext('workspace');
  return (
    (yield call(callRepository, findRecognizedWords, exhibit, page)) ??
    (yield call(readEmbeddedWords, getPageSource(directory, exhibit, page)))
  );
}

function* storePageWords({payload: {exhibit, page}}) {
  const pageCache = yield getContext('pageCache');
  let words;
  try {
    words = yield call(loadPageWords, exhibit, page, pageCache.getPageWords);
  } catch {
    // The Viewer reports a page that cannot be read.
    words = [];
  }
  yield put(pageWordsLoaded({exhibit, page, words}));
}

function* reloadRecognizedPage({payload}) {
  const {exhibit, page} = yield select(selectPageWordsRequest);
  if (exhibit?.id === payload.exhibitId && page === payload.page) {
    yield put(pageWordsRequested({exhibit, page}));
  }
}

export function* pageWordsSaga() {
  yield takeLatest(pageWordsRequested, storePageWords);
  yield takeEvery(pageRecognitionFinished, reloadRecognizedPage);
}
