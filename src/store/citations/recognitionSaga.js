import {
  call,
  getContext,
  put,
  race,
  select,
  take,
  takeLeading,
} from 'redux-saga/effects';
import {
  listPageLinks,
  saveRecognizedLinks,
} from 'database/citationLinkRepository';
import {findPageLinks, isSameLink} from 'domain/citation/pageLinks';
import {getPageSource} from 'domain/pageImage';
import strings from 'localization/strings';
import {callRepository, withFailureToast} from 'store/effects';
import {
  selectExhibitById,
  selectExhibitsByLabel,
  selectParties,
} from 'store/matter/selectors';
import {matterClosed, matterOpened} from 'store/matter/slice';
import {ensurePageRecognized} from 'store/ocr/runTask';
import {loadPageWords} from 'store/pageWords/saga';
import {toastShown} from 'store/toast/slice';
import {
  linksSaved,
  recognitionCancelled,
  recognitionEnded,
  recognitionProgressed,
  recognitionRequested,
} from './slice';

/** Returns the `content` of `findPageLinks`, or null if the page cannot be read. */
function* readPage(source, page) {
  const {backgroundPdfReader} = yield getContext('services');
  const {directory} = yield getContext('workspace');
  const {path} = getPageSource(directory, source, page);
  try {
    return {
      words: yield call(loadPageWords, source, page, () =>
        backgroundPdfReader.getPageWords(path, page),
      ),
      links: yield call(backgroundPdfReader.getPageLinks, path, page),
    };
  } catch {
    return null;
  }
}

/** Stores those of `links` that the bundle lacks, and returns the page's number of links. */
function* savePageLinks(source, page, links) {
  const storedLinks = yield call(
    callRepository,
    listPageLinks,
    source.id,
    page,
  );
  const bundleLinks = storedLinks.filter(link => !link.isRecognisedOnTablet);
  const recognizedLinks = links.filter(
    link => !bundleLinks.some(bundleLink => isSameLink(bundleLink, link)),
  );
  if (recognizedLinks.length > 0 || storedLinks.length > bundleLinks.length) {
    yield call(
      callRepository,
      saveRecognizedLinks,
      source,
      page,
      recognizedLinks,
    );
    yield put(linksSaved());
  }
  return bundleLinks.length + recognizedLinks.length;
}

/** Each page is committed by itself, so a cancelled run keeps the links that it has found. */
function* linkDocument(source) {
  const matter = {
    matterId: source.matterId,
    prefixes: (yield select(selectParties)).flatMap(party => party.prefixes),
    labels: new Set((yield select(selectExhibitsByLabel)).keys()),
  };
  const result = {linkCount: 0, failedPageCount: 0};
  for (let page = 1; page <= source.pageCount; page += 1) {
    yield put(recognitionProgressed({exhibitId: source.id, page}));
    const hasText = yield call(ensurePageRecognized, source, page);
    const content = yield call(readPage, source, page);
    if (content) {
      // An exhibit's own label is its stamp or its running header.
      const links = findPageLinks(content, matter).filter(
        link => link.label !== source.label,
      );
      result.linkCount += yield call(savePageLinks, source, page, links);
    }
    if (!hasText || !content) {
      result.failedPageCount += 1;
    }
  }
  return result;
}

function describeResult(source, {linkCount, failedPageCount}) {
  const {recognized, unreadPages} = strings.citations;
  const message = recognized(source, linkCount);
  return failedPageCount > 0
    ? {tone: 'error', message: `${message} ${unreadPages(failedPageCount)}`}
    : {tone: linkCount > 0 ? 'success' : 'info', message};
}

function* recognizeCitations({payload: exhibitId}) {
  const source = yield select(selectExhibitById, exhibitId);
  try {
    const {result, cancellation} = yield race({
      result: call(linkDocument, source),
      cancellation: take(recognitionCancelled),
      matterChange: take([matterOpened, matterClosed]),
    });
    if (result) {
      yield put(toastShown(describeResult(source, result)));
    } else if (cancellation) {
      yield put(toastShown({message: strings.citations.recognitionCancelled}));
      // A write that was already queued still commits.
      yield put(linksSaved());
    }
  } finally {
    yield put(recognitionEnded());
  }
}

export function* recognitionSaga() {
  yield takeLeading(
    recognitionRequested,
    withFailureToast(recognizeCitations, strings.citations.recognitionFailed),
  );
}
