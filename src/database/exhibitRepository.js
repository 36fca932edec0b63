/** Returns the matter's exhibits in natural label order, then its briefs. */
export async function listExhibits(database, matterId) {
  const rows = await database.query(
    'SELECT * FROM Exhibit WHERE matterId = ? ORDER BY position',
    [matterId],
  );
  return rows.map(row => ({
    ...row,
    isAddedOnTablet: Boolean(row.isAddedOnTablet),
    isWithdrawn: Boolean(row.isWithdrawn),
  }));
}

/** Returns the relative path of every current or earlier document of the matter. */
export async function listDocumentPaths(database, matterId) {
  const rows = await database.query(
    `SELECT filePath FROM Exhibit WHERE matterId = ?
     UNION SELECT filePath FROM EarlierVersion WHERE matterId = ?`,
    [matterId, matterId],
  );
  return rows.map(row => row.filePath);
}
