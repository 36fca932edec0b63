import {buildInserts} from './statements';

/**
 * An import writes text in many transactions. Until its last one, the rows have an empty matterId
 * and a prefixed exhibitId, so no query by matter or by exhibit returns them.
 */
const STAGED_PREFIX = 'staged:';
const IS_STAGED = `exhibitId GLOB '${STAGED_PREFIX}*'`;

/** @param {{exhibitId, documentSha256, page, text, needsOcr}[]} pages */
export function buildStagedPageTextInserts(pages) {
  return buildInserts(
    'PageText',
    pages.map(page => ({
      ...page,
      matterId: '',
      exhibitId: STAGED_PREFIX + page.exhibitId,
      source: 'embedded',
    })),
  );
}

export function buildStagedPageTextPublication(matterId) {
  return [
    [
      `UPDATE PageText SET matterId = ?, exhibitId = substr(exhibitId, ${STAGED_PREFIX.length + 1})
       WHERE ${IS_STAGED}`,
      [matterId],
    ],
  ];
}

export function buildStagedPageTextDeletion() {
  return [[`DELETE FROM PageText WHERE ${IS_STAGED}`, []]];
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
