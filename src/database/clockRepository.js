export function listClockRuns(database, matterId) {
  return database.query(
    'SELECT id, partyId, startedAt, endedAt FROM ClockRun WHERE matterId = ? ORDER BY startedAt',
    [matterId],
  );
}

function createEndRunStatement(matterId, endedAt) {
  return [
    'UPDATE ClockRun SET endedAt = MAX(startedAt, ?) WHERE matterId = ? AND endedAt IS NULL',
    [endedAt, matterId],
  ];
}

function createSaveRunStatement(matterId, {id, partyId, startedAt, endedAt}) {
  return [
    'INSERT OR REPLACE INTO ClockRun (id, matterId, partyId, startedAt, endedAt) VALUES (?, ?, ?, ?, ?)',
    [id, matterId, partyId, startedAt, endedAt],
  ];
}

/** Ends the open run and starts `run` in one transaction, so that two never run at once. */
export function startClockRun(database, matterId, run) {
  return database.executeBatch([
    createEndRunStatement(matterId, run.startedAt),
    createSaveRunStatement(matterId, {...run, endedAt: null}),
  ]);
}

export function endClockRun(database, matterId, endedAt) {
  return database.executeBatch([createEndRunStatement(matterId, endedAt)]);
}

export function saveClockRun(database, matterId, run) {
  return database.executeBatch([createSaveRunStatement(matterId, run)]);
}

export function deleteClockRun(database, runId) {
  return database.executeBatch([
    ['DELETE FROM ClockRun WHERE id = ?', [runId]],
  ]);
}

/** Makes `parties` the matter's parties, in order. A party that has runs or prefixes is never removed. */
export function saveAllotments(database, matterId, parties) {
  const placeholders = parties.map(() => '?').join(', ');
  return database.executeBatch([
    [
      `DELETE FROM Party WHERE matterId = ? AND prefix = '' AND id NOT IN (${placeholders})
         AND id NOT IN (SELECT partyId FROM ClockRun)`,
      [matterId, ...parties.map(party => party.id)],
    ],
    ...parties.map(({id, name, allottedSeconds}, position) => [
      `INSERT INTO Party (id, matterId, position, name, prefix, allottedSeconds)
       VALUES (?, ?, ?, ?, '', ?)
       ON CONFLICT (id) DO UPDATE SET
         position = excluded.position, name = excluded.name, allottedSeconds = excluded.allottedSeconds`,
      [id, matterId, position, name, allottedSeconds],
    ]),
  ]);
}
