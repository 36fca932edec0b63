const LICENCE_COLUMNS = [
  'licenceType',
  'trialStartedAt',
  'licenceExpiresAt',
  'hasAddon',
  'checkedAt',
  'licenceTime',
  'deviceTime',
];

export async function findLicenceRecord(database) {
  const [row] = await database.query(
    `SELECT ${LICENCE_COLUMNS.join(', ')} FROM User WHERE licenceType IS NOT NULL`,
    [],
  );
  return row ? {...row, hasAddon: Boolean(row.hasAddon)} : null;
}

export function saveLicenceRecord(database, {userId, email}, record) {
  const row = {...record, hasAddon: Number(record.hasAddon)};
  return database.executeBatch([
    [
      `INSERT OR REPLACE INTO User (id, email, ${LICENCE_COLUMNS.join(', ')})
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [userId, email, ...LICENCE_COLUMNS.map(column => row[column])],
    ],
  ]);
}
