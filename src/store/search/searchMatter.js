import {listNotes} from 'database/noteRepository';
import {
  findFirstPageIds,
  findMatchingPageIds,
  findPageTexts,
} from 'database/searchRepository';
import {matchesPartyFilter} from 'domain/exhibitFilter';
import {groupBy} from 'domain/groupBy';
import {containsTerms, createSnippet, getMatchText} from 'domain/search/hits';
import {parseQuery} from 'domain/search/query';

/**
 * @typedef {object} SearchResult
 * @property {string} key
 * @property {'title'|'note'|'page'} kind
 * @property {string} exhibitId
 * @property {number} [page]
 * @property {boolean} [isRecognized] Whether a page's text is from OCR.
 * @property {string} [authorId] The author of a note.
 * @property {{text: string, isHit: boolean}[]} snippet
 */

export const RESULT_BATCH_SIZE = 25;
const LEADING_PAGE_COUNT = 2000;

// By the store's list of exhibits, which is replaced whenever the matter's documents change.
const documentsByExhibits = new WeakMap();

async function loadDocuments(database, matterId, {exhibits, partyFilter}) {
  if (!documentsByExhibits.has(exhibits)) {
    const firstPageIds = await findFirstPageIds(database, matterId);
    const documents = exhibits
      .filter(exhibit => firstPageIds.has(exhibit.id))
      .map(exhibit => ({
        exhibit,
        firstPageId: firstPageIds.get(exhibit.id),
        matchText: getMatchText(`${exhibit.label ?? ''} ${exhibit.title}`),
      }));
    documentsByExhibits.set(exhibits, documents);
  }
  return documentsByExhibits
    .get(exhibits)
    .filter(({exhibit}) => matchesPartyFilter(exhibit, partyFilter));
}

/** Returns a function that tells whether the page with a PageText id contains `terms`. */
async function matchPages(database, documents, terms) {
  let startId = documents[0].firstPageId;
  let endId = startId;
  for (const {exhibit, firstPageId} of documents) {
    startId = Math.min(startId, firstPageId);
    endId = Math.max(endId, firstPageId + exhibit.pageCount);
  }
  const flags = new Uint8Array(endId - startId);
  const pageIds = await findMatchingPageIds(database, terms, {startId, endId});
  pageIds.forEach(pageId => {
    flags[pageId - startId] = 1;
  });
  return pageId => flags[pageId - startId] === 1;
}

/** Returns the notes that contain `terms`, by exhibit id. */
async function matchNotes(database, matterId, terms) {
  const notes = await listNotes(database, matterId);
  return groupBy(
    notes.filter(note => containsTerms(getMatchText(note.body), terms)),
    note => note.exhibitId,
  );
}

/** Counts the matches in exhibit order, and returns the `limit` of them that start at `offset`. */
function collectMatches(
  documents,
  {terms, notesByExhibitId, isPageMatch, offset, limit},
) {
  const matches = [];
  let totalCount = 0;
  const countMatch = () =>
    ++totalCount > offset && totalCount <= offset + limit;

  for (const {exhibit, firstPageId, matchText} of documents) {
    if (containsTerms(matchText, terms) && countMatch()) {
      matches.push({exhibit});
    }
    for (const note of notesByExhibitId.get(exhibit.id) ?? []) {
      if (countMatch()) {
        matches.push({exhibit, note});
      }
    }
    for (let page = 1; page <= exhibit.pageCount; page++) {
      const pageId = firstPageId + page - 1;
      if (isPageMatch(pageId) && countMatch()) {
        matches.push({exhibit, page, pageId});
      }
    }
  }
  return {matches, totalCount};
}

function createResult({exhibit, note, page, pageId}, terms, pageTexts) {
  const exhibitId = exhibit.id;
  if (note) {
    const snippet = createSnippet(note.body, terms);
    const {id, authorId} = note;
    return {key: `note:${id}`, kind: 'note', exhibitId, authorId, snippet};
  }
  if (page) {
    // The row is missing if a new revision was committed during the search.
    const {text = '', source} = pageTexts.get(pageId) ?? {};
    return {
      key: `page:${exhibitId}:${page}`,
      kind: 'page',
      exhibitId,
      page,
      isRecognized: source === 'ocr',
      snippet: createSnippet(text, terms),
    };
  }
  const snippet = createSnippet(exhibit.title || exhibit.label, terms);
  return {key: `title:${exhibitId}`, kind: 'title', exhibitId, snippet};
}

async function searchDocuments(
  database,
  matterId,
  documents,
  {query, offset = 0, limit = RESULT_BATCH_SIZE},
) {
  const terms = parseQuery(query);
  if (terms.length === 0 || documents.length === 0) {
    return {results: [], totalCount: 0};
  }
  const {matches, totalCount} = collectMatches(documents, {
    terms,
    notesByExhibitId: await matchNotes(database, matterId, terms),
    isPageMatch: await matchPages(database, documents, terms),
    offset,
    limit,
  });
  const pageTexts = await findPageTexts(
    database,
    matches.filter(match => match.page).map(match => match.pageId),
  );
  return {
    results: matches.map(match => createResult(match, terms, pageTexts)),
    totalCount,
  };
}

/**
 * Searches the titles, notes and pages of `request.exhibits`. Their order is the order of the
 * results, so the index is not rewritten when a revision inserts an exhibit.
 * @param {{exhibits: object[], query: string, partyFilter: string, offset?: number, limit?: number}} request
 * @returns {Promise<{results: SearchResult[], totalCount: number}>}
 */
export async function searchMatter(database, matterId, request) {
  const documents = await loadDocuments(database, matterId, request);
  return searchDocuments(database, matterId, documents, request);
}

/**
 * Returns the first batch of `searchMatter` if the leading pages of a large matter fill it, and
 * otherwise null. Such a query matches so many pages that counting them takes most of its time.
 */
export async function findEarlyResults(database, matterId, request) {
  const documents = await loadDocuments(database, matterId, request);
  let pageCount = 0;
  const endIndex = documents.findIndex(({exhibit}) => {
    pageCount += exhibit.pageCount;
    return pageCount > LEADING_PAGE_COUNT;
  });
  const leadingDocuments = documents.slice(0, Math.max(endIndex, 0));
  const {results} = await searchDocuments(
    database,
    matterId,
    leadingDocuments,
    request,
  );
  return results.length === RESULT_BATCH_SIZE ? results : null;
}
