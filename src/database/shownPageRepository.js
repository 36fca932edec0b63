export function insertShownPage(
  database,
  matterId,
  {exhibitId, page, shownAt},
) {
  return database.executeBatch([
    [
      'INSERT INTO ShownPage (matterId, exhibitId, page, shownAt) VALUES (?, ?, ?, ?)',
      [matterId, exhibitId, page, shownAt],
    ],
  ]);
}

/** Returns the pages presented at or after `since`, earliest first. */
export function listShownPages(database, matterId, since) {
  return database.query(
    'SELECT id, exhibitId, page, shownAt FROM ShownPage WHERE matterId = ? AND shownAt >= ? ORDER BY id',
    [matterId, since],
  );
}
