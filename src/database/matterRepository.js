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
