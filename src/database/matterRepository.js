function convertMatterRow(row) {
  return {
    ...row,
    encrypted: Boolean(row.encrypted),
    locked: Boolean(row.locked),
    sharingEnabled: Boolean(row.sharingEnabled),
  };
}

export async function findMatter(database, matterId) {
  const [row] = await database.query('SELECT * FROM Matter WHERE id = ?', [
    matterId,
  ]);
  return row ? convertMatterRow(row) : null;
}

/** Returns every matter with its `exhibitCount` and `pageCount`: latest update first, sample last. */
export async function listMatters(database) {
  const rows = await database.query(
    `SELECT Matter.*,
       COUNT(Exhibit.label) AS exhibitCount,
       COALESCE(SUM(Exhibit.pageCount), 0) AS pageCount
     FROM Matter LEFT JOIN Exhibit ON Exhibit.matterId = Matter.id
     GROUP BY Matter.id
     ORDER BY Matter.source = 'sample', Matter.updatedAt DESC, Matter.title`,
    [],
  );
  return rows.map(convertMatterRow);
}

export function saveMatterLock(database, matterId, isLocked) {
  return database.executeBatch([
    ['UPDATE Matter SET locked = ? WHERE id = ?', [Number(isLocked), matterId]],
  ]);
}

/** Counts the work on a matter of which the server has no copy. */
export async function countLocalWork(database, matterId) {
  const [counts] = await database.query(
    `SELECT
       (SELECT COUNT(*) FROM Markup
        WHERE matterId = Matter.id AND isPendingSync AND NOT deleted) AS markingCount,
       (SELECT COUNT(*) FROM ExhibitNote
        WHERE matterId = Matter.id AND isPendingSync AND body <> '') AS noteCount,
       (SELECT COUNT(*) FROM HearingStop WHERE matterId = Matter.id) AS stopCount,
       (SELECT COUNT(*) FROM ClockRun WHERE matterId = Matter.id) AS clockRunCount,
       (SELECT COUNT(*) FROM Exhibit
        WHERE matterId = Matter.id AND isAddedOnTablet) AS addedDocumentCount
     FROM Matter WHERE id = ?`,
    [matterId],
  );
  return counts;
}

/** Deletes a matter and its rows in every table that has a matterId column, in one transaction. */
export async function deleteMatterRows(database, matterId) {
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND sql GLOB '*[ (]matterId *'",
    [],
  );
  await database.executeBatch([
    ...tables.map(({name}) => [
      `DELETE FROM ${name} WHERE matterId = ?`,
      [matterId],
    ]),
    ['DELETE FROM Matter WHERE id = ?', [matterId]],
  ]);
}
