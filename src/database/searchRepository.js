// Keeps the list of ids in one row under Android's 2 MB cursor window.
const MAX_ID_SPAN = 100_000;

// A token holds only letters and digits, and a quoted one is never an operator.
function formatMatchExpression(terms) {
  return terms
    .map(({tokens, isPrefix}) => `"${tokens.join(' ')}${isPrefix ? '*' : ''}"`)
    .join(' ');
}

/** Returns the PageText id of each document's first page, by exhibit id. */
export async function findFirstPageIds(database, matterId) {
  const rows = await database.query(
    `SELECT PageText.exhibitId, PageText.id FROM Exhibit
     JOIN PageText ON PageText.exhibitId = Exhibit.id AND PageText.page = 1
     WHERE Exhibit.matterId = ?`,
    [matterId],
  );
  return new Map(rows.map(row => [row.exhibitId, row.id]));
}

/**
 * Returns the ids from `startId` up to, not including, `endId` of the pages that contain `terms`.
 * They arrive as one string, since a row for each would cost more than the search itself.
 */
export async function findMatchingPageIds(database, terms, {startId, endId}) {
  let pageIds = [];
  for (let spanStart = startId; spanStart < endId; spanStart += MAX_ID_SPAN) {
    const [{idList}] = await database.query(
      `SELECT group_concat(docid) AS idList FROM PageSearch WHERE PageSearch MATCH ?
       AND docid >= CAST(? AS INTEGER) AND docid < CAST(? AS INTEGER)`,
      [
        formatMatchExpression(terms),
        spanStart,
        Math.min(endId, spanStart + MAX_ID_SPAN),
      ],
    );
    pageIds = pageIds.concat(JSON.parse(`[${idList ?? ''}]`));
  }
  return pageIds;
}

/** Returns `{text, source}` by PageText id. `pageIds` are integers, and may exceed the parameter limit. */
export async function findPageTexts(database, pageIds) {
  const rows = await database.query(
    `SELECT id, source, text FROM PageText WHERE id IN (${pageIds.map(Number).join(', ')})`,
    [],
  );
  return new Map(rows.map(row => [row.id, row]));
}
