/**
 * Returns the exhibit's undeleted markings of every author and version, oldest first. A record
 * received for another matter can name this exhibit. The unary + keeps the query on MarkupByPage.
 */
export async function listMarkups(database, matterId, exhibitId) {
  const rows = await database.query(
    `SELECT id, matterId, exhibitId, documentSha256, page, kind, pathJson, colour, visibility,
       authorId, createdAt, updatedAt
     FROM Markup WHERE exhibitId = ? AND +matterId = ? AND NOT deleted ORDER BY createdAt, rowid`,
    [exhibitId, matterId],
  );
  return rows.map(({pathJson, ...row}) => ({
    ...row,
    path: JSON.parse(pathJson),
  }));
}

/** Counts markings by page, version and author. It omits a version that this tablet lacks. */
export function listMarkedPages(database, matterId) {
  return database.query(
    `SELECT Markup.exhibitId, Markup.documentSha256, page, authorId, COUNT(*) AS markupCount
     FROM Markup
     JOIN Exhibit ON Exhibit.id = Markup.exhibitId AND Exhibit.matterId = Markup.matterId
     LEFT JOIN EarlierVersion ON EarlierVersion.exhibitId = Markup.exhibitId
       AND EarlierVersion.documentSha256 = Markup.documentSha256
     WHERE Markup.matterId = ? AND NOT deleted
       AND (Markup.documentSha256 = Exhibit.documentSha256 OR EarlierVersion.filePath IS NOT NULL)
     GROUP BY Markup.exhibitId, page, Markup.documentSha256, authorId`,
    [matterId],
  );
}

export function listEarlierVersions(database, matterId) {
  return database.query(
    'SELECT exhibitId, documentSha256, pageCount, filePath FROM EarlierVersion WHERE matterId = ?',
    [matterId],
  );
}

export function listAuthors(database) {
  return database.query('SELECT id, email FROM User', []);
}

/**
 * Builds the write of a new marking or, with `deleted`, of its tombstone. A marking never changes
 * in any other way, so the statement can be repeated.
 */
export function buildMarkupWrite(markup) {
  return [
    `INSERT INTO Markup (id, matterId, exhibitId, documentSha256, page, kind, pathJson, colour,
       visibility, authorId, createdAt, updatedAt, deleted, isPendingSync)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET deleted = 1, pathJson = excluded.pathJson, isPendingSync = 1,
       updatedAt = MAX(excluded.updatedAt, updatedAt + 1)
     WHERE excluded.deleted AND NOT deleted`,
    [
      markup.id,
      markup.matterId,
      markup.exhibitId,
      markup.documentSha256,
      markup.page,
      markup.kind,
      JSON.stringify(markup.deleted ? null : markup.path),
      markup.colour,
      markup.visibility,
      markup.authorId,
      markup.createdAt,
      markup.updatedAt,
      markup.deleted ? 1 : 0,
    ],
  ];
}
