export async function listParties(database, matterId) {
  const rows = await database.query(
    'SELECT id, name, prefix, allottedSeconds FROM Party WHERE matterId = ? ORDER BY position',
    [matterId],
  );
  return rows.map(({prefix, ...party}) => ({
    ...party,
    prefixes: prefix.split(' ').filter(Boolean),
  }));
}
