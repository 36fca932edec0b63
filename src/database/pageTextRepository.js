import {getIndexText} from 'domain/search/tokens';
import {buildInserts} from './statements';

/**
 * An import writes text in many transactions. Until its last one, the rows have an empty matterId
 * and a prefixed exhibitId, so no query by matter or by exhibit returns them.
 */
const STAGED_PREFIX = 'staged:';
const IS_STAGED = `exhibitId GLOB '${STAGED_PREFIX}*'`;
const PUBLISHED_EXHIBIT_ID = `substr(exhibitId, ${STAGED_PREFIX.length + 1})`;

/** Removes the tokens of deleted text, which FTS4 keeps until it merges its segments. */
export const INDEX_MERGE_IF_CHANGED = [
  "INSERT INTO PageSearch (PageSearch) SELECT 'optimize' WHERE changes() > 0",
  [],
];

/** Returns the `indexText` column for `text`. */
export function getIndexColumn(text) {
  const indexText = getIndexText(text);
  return indexText === text ? null : indexText;
}

/** @param {{exhibitId, documentSha256, page, text, needsOcr}[]} pages */
export function buildStagedPageTextInserts(pages) {
  return buildInserts(
    'PageText',
    pages.map(page => ({
      ...page,
      matterId: '',
      exhibitId: STAGED_PREFIX + page.exhibitId,
      source: 'embedded',
      indexText: getIndexColumn(page.text),
    })),
  );
}

/** Makes the staged pages searchable, and queues those that need recognition. */
export function buildStagedPageTextPublication(matterId) {
  return [
    [
      `INSERT INTO OcrPage (pageTextId, matterId, exhibitId, documentSha256, page, state)
       SELECT id, ?, ${PUBLISHED_EXHIBIT_ID}, documentSha256, page, 'pending'
       FROM PageText WHERE ${IS_STAGED} AND needsOcr`,
      [matterId],
    ],
    [
      `UPDATE PageText SET matterId = ?, exhibitId = ${PUBLISHED_EXHIBIT_ID}
       WHERE ${IS_STAGED}`,
      [matterId],
    ],
  ];
}

export function buildStagedPageTextDeletion() {
  return [
    [`DELETE FROM PageText WHERE ${IS_STAGED}`, []],
    INDEX_MERGE_IF_CHANGED,
  ];
}

/** Deletes an exhibit's text, unless its Exhibit row still has the document that the text is from. */
export function buildStalePageTextDeletion(exhibitId) {
  return [
    [
      `DELETE FROM PageText WHERE exhibitId = ?
       AND documentSha256 IS NOT (SELECT documentSha256 FROM Exhibit WHERE id = ?)`,
      [exhibitId, exhibitId],
    ],
  ];
}
