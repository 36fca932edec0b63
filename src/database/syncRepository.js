import {buildMatterStateSave, findMatterState} from './matterStateRepository';

export const RecordKind = Object.freeze({MARKUP: 'markup', NOTE: 'note'});

const TABLES_BY_KIND = {
  [RecordKind.MARKUP]: 'Markup',
  [RecordKind.NOTE]: 'ExhibitNote',
};
const CURSOR_STATE = 'syncCursor';

export function saveSharingEnabled(database, matterId, isEnabled) {
  return database.executeBatch([
    [
      "UPDATE Matter SET sharingEnabled = ? WHERE id = ? AND source <> 'sample'",
      [Number(isEnabled), matterId],
    ],
  ]);
}

/** Returns the number of queued records of each shared matter, by matter id. */
export async function countPendingRecords(database) {
  const rows = await database.query(
    `SELECT id,
       (SELECT COUNT(*) FROM Markup WHERE matterId = Matter.id AND isPendingSync = 1) +
       (SELECT COUNT(*) FROM ExhibitNote WHERE matterId = Matter.id AND isPendingSync = 1) AS recordCount
     FROM Matter WHERE sharingEnabled`,
    [],
  );
  return Object.fromEntries(rows.map(row => [row.id, row.recordCount]));
}

function convertPendingRow(row) {
  const {recordKind, id, updatedAt, deleted, pathJson, body, ...columns} = row;
  const content =
    recordKind === RecordKind.NOTE
      ? {exhibitId: columns.exhibitId, body}
      : {...columns, path: JSON.parse(pathJson)};
  return {id, kind: recordKind, updatedAt, deleted: Boolean(deleted), content};
}

/** Returns up to `limit` queued records, `{id, kind, updatedAt, deleted, content}`, in order of id. */
export async function listPendingRecords(database, matterId, {afterId, limit}) {
  const rows = await database.query(
    `SELECT 'markup' AS recordKind, id, updatedAt, deleted, exhibitId, documentSha256, page, kind,
       pathJson, colour, visibility, createdAt, NULL AS body
     FROM Markup WHERE matterId = ? AND isPendingSync = 1 AND id > ?
     UNION ALL
     SELECT 'note', id, updatedAt, 0, exhibitId, NULL, NULL, NULL, NULL, NULL, NULL, NULL, body
     FROM ExhibitNote WHERE matterId = ? AND isPendingSync = 1 AND id > ?
     ORDER BY id LIMIT ${limit}`,
    [matterId, afterId, matterId, afterId],
  );
  return rows.map(convertPendingRow);
}

/** @returns {Promise<{revision: number, keyId: string|null}|null>} Null before the first sync. */
export function findSyncCursor(database, matterId) {
  return findMatterState(database, matterId, CURSOR_STATE);
}

/** Queues the records of `authorId` as later versions, and resets the cursor for `keyId`. */
export function requeueRecords(database, matterId, {authorId, keyId}) {
  return database.executeBatch([
    ...Object.values(TABLES_BY_KIND).map(table => [
      `UPDATE ${table} SET isPendingSync = 1, updatedAt = updatedAt + 1
       WHERE matterId = ? AND authorId = ?`,
      [matterId, authorId],
    ]),
    ...buildMatterStateSave(matterId, CURSOR_STATE, {revision: 0, keyId}),
  ]);
}

/** Dequeues the version that was sent, with the server's timestamp. A row edited since stays queued. */
function buildAcknowledgement({id, kind, sentUpdatedAt, storedUpdatedAt}) {
  return [
    `UPDATE ${TABLES_BY_KIND[kind]} SET isPendingSync = 0, updatedAt = ?
     WHERE id = ? AND updatedAt = ?`,
    [storedUpdatedAt, id, sentUpdatedAt],
  ];
}

/** A marking is immutable, so a stored row changes only by its own author's deletion. */
function buildMarkupMerge(matterId, {id, authorId, updatedAt, content}) {
  if (!content) {
    return [
      `UPDATE Markup SET deleted = 1, pathJson = 'null', updatedAt = ?, isPendingSync = 0
       WHERE id = ? AND matterId = ? AND authorId = ?`,
      [updatedAt, id, matterId, authorId],
    ];
  }
  return [
    `INSERT OR IGNORE INTO Markup (id, matterId, exhibitId, documentSha256, page, kind, pathJson,
       colour, visibility, authorId, createdAt, updatedAt, isPendingSync)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0)`,
    [
      id,
      matterId,
      content.exhibitId,
      content.documentSha256,
      content.page,
      content.kind,
      JSON.stringify(content.path),
      content.colour,
      content.visibility,
      authorId,
      content.createdAt,
      updatedAt,
    ],
  ];
}

/**
 * A queued note is not replaced here; the server compares the versions when it is sent. A note
 * edited since `requestedAt` is moved after the received version, so that it wins on a slow clock.
 */
function buildNoteMerge(matterId, record, requestedAt) {
  const {id, authorId, updatedAt, content} = record;
  return [
    [
      `INSERT INTO ExhibitNote (id, matterId, exhibitId, authorId, body, updatedAt, isPendingSync)
       VALUES (?, ?, ?, ?, ?, ?, 0)
       ON CONFLICT (id) DO UPDATE SET body = excluded.body, updatedAt = excluded.updatedAt
       WHERE NOT isPendingSync AND matterId = excluded.matterId AND updatedAt <= excluded.updatedAt`,
      [id, matterId, content.exhibitId, authorId, content.body, updatedAt],
    ],
    [
      `UPDATE ExhibitNote SET updatedAt = ?
       WHERE id = ? AND isPendingSync AND updatedAt BETWEEN ? AND ?`,
      [updatedAt + 1, id, requestedAt, updatedAt],
    ],
  ];
}

function buildAuthorInserts(records) {
  const emailsById = new Map(
    records.map(record => [record.authorId, record.authorEmail]),
  );
  return [...emailsById].map(values => [
    'INSERT OR IGNORE INTO User (id, email) VALUES (?, ?)',
    values,
  ]);
}

/** Stores one response of the server, and the `cursor` (`{revision, keyId}`) after it, in one transaction. */
export function saveSyncPage(
  database,
  matterId,
  {acknowledgements, records, cursor, requestedAt},
) {
  return database.executeBatch([
    ...acknowledgements.map(buildAcknowledgement),
    ...records.flatMap(record =>
      record.kind === RecordKind.NOTE
        ? buildNoteMerge(matterId, record, requestedAt)
        : [buildMarkupMerge(matterId, record)],
    ),
    ...buildAuthorInserts(records),
    ...buildMatterStateSave(matterId, CURSOR_STATE, cursor),
    [
      'UPDATE Matter SET lastSyncedAt = ? WHERE id = ?',
      [requestedAt, matterId],
    ],
  ]);
}
