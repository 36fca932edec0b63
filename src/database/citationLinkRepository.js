import {getExhibitId} from 'domain/label';
import {buildInserts} from './statements';

/** Returns the links on a page of the document `sourceDocId`, from the top of the page. */
export async function listPageLinks(database, sourceDocId, page) {
  const rows = await database.query(
    `SELECT rect, label, targetPage, isRecognisedOnTablet FROM CitationLink
     WHERE sourceDocId = ? AND page = ?`,
    [sourceDocId, page],
  );
  return rows
    .map(({rect, label, targetPage, isRecognisedOnTablet}) => ({
      rects: JSON.parse(rect),
      label,
      targetPage,
      isRecognisedOnTablet: Boolean(isRecognisedOnTablet),
    }))
    .sort((first, second) => first.rects[0].y - second.rects[0].y);
}

/**
 * Returns the pages that cite the exhibit, those of briefs first.
 * @returns {Promise<{sourceDocId: string, page: number, targetPages: number[]}[]>}
 */
export async function listCitingPages(database, exhibitId) {
  const rows = await database.query(
    `SELECT sourceDocId, page, group_concat(DISTINCT targetPage) AS targetPages
     FROM CitationLink JOIN Exhibit ON Exhibit.id = sourceDocId
     WHERE exhibitId = ? GROUP BY sourceDocId, page
     ORDER BY Exhibit.kind <> 'brief', Exhibit.position, page`,
    [exhibitId],
  );
  return rows.map(row => ({
    ...row,
    targetPages: row.targetPages
      .split(',')
      .map(Number)
      .sort((first, second) => first - second),
  }));
}

/** Replaces a page's recognized links. None is kept if a revision has replaced the document of `source`. */
export function saveRecognizedLinks(database, source, page, links) {
  const {id, matterId, documentSha256} = source;
  const deletion =
    'DELETE FROM CitationLink WHERE sourceDocId = ? AND page = ? AND isRecognisedOnTablet';
  return database.executeBatch([
    [deletion, [id, page]],
    ...buildInserts(
      'CitationLink',
      links.map(({rects, label, targetPage}) => ({
        matterId,
        sourceDocId: id,
        page,
        rect: JSON.stringify(rects),
        label,
        exhibitId: getExhibitId(matterId, label),
        targetPage,
        isRecognisedOnTablet: true,
      })),
    ),
    [
      `${deletion} AND ? IS NOT (SELECT documentSha256 FROM Exhibit WHERE id = ?)`,
      [id, page, documentSha256, id],
    ],
  ]);
}
