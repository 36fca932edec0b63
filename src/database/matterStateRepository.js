export async function findMatterState(database, matterId, name) {
  const [row] = await database.query(
    'SELECT valueJson FROM MatterState WHERE matterId = ? AND name = ?',
    [matterId, name],
  );
  return row ? JSON.parse(row.valueJson) : null;
}

export function buildMatterStateSave(matterId, name, value) {
  return [
    [
      'INSERT OR REPLACE INTO MatterState (matterId, name, valueJson) VALUES (?, ?, ?)',
      [matterId, name, JSON.stringify(value)],
    ],
  ];
}

export function saveMatterState(database, matterId, name, value) {
  return database.executeBatch(buildMatterStateSave(matterId, name, value));
}
