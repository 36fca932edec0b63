/** Returns the matter's lists in order, each with its stops in order. */
export async function listHearingLists(database, matterId) {
  const [lists, stopRows] = await Promise.all([
    database.query(
      'SELECT id, name FROM HearingList WHERE matterId = ? ORDER BY position',
      [matterId],
    ),
    database.query(
      `SELECT id, listId, exhibitId, documentSha256, page, regionJson, note
       FROM HearingStop WHERE matterId = ? ORDER BY position`,
      [matterId],
    ),
  ]);
  const stops = stopRows.map(({regionJson, ...stop}) => ({
    ...stop,
    region: JSON.parse(regionJson),
  }));
  return lists.map(list => ({
    ...list,
    stops: stops.filter(stop => stop.listId === list.id),
  }));
}

function createDeleteStopsStatement(listId) {
  return ['DELETE FROM HearingStop WHERE listId = ?', [listId]];
}

/** Replaces the stored name and stops of `list` in one transaction. A new list goes last. */
export function saveHearingList(database, matterId, list) {
  return database.executeBatch([
    [
      `INSERT INTO HearingList (id, matterId, position, name)
       VALUES (?, ?, (SELECT COALESCE(MAX(position) + 1, 0) FROM HearingList), ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
      [list.id, matterId, list.name],
    ],
    createDeleteStopsStatement(list.id),
    ...list.stops.map((stop, position) => [
      `INSERT INTO HearingStop (id, matterId, listId, position, exhibitId, documentSha256, page, regionJson, note)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        stop.id,
        matterId,
        list.id,
        position,
        stop.exhibitId,
        stop.documentSha256,
        stop.page,
        stop.region && JSON.stringify(stop.region),
        stop.note,
      ],
    ]),
  ]);
}

export function buildStopNoteWrite({id, note}) {
  return ['UPDATE HearingStop SET note = ? WHERE id = ?', [note, id]];
}

export function deleteHearingList(database, listId) {
  return database.executeBatch([
    createDeleteStopsStatement(listId),
    ['DELETE FROM HearingList WHERE id = ?', [listId]],
  ]);
}
