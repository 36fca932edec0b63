export function listNotes(database, matterId) {
  return database.query(
    `SELECT id, matterId, exhibitId, authorId, body, updatedAt FROM ExhibitNote
     WHERE matterId = ? AND body <> ''`,
    [matterId],
  );
}

/** Builds the write of `note`. A cleared note keeps its row, because its id is used again. */
export function buildNoteWrite({
  id,
  matterId,
  exhibitId,
  authorId,
  body,
  updatedAt,
}) {
  return [
    `INSERT INTO ExhibitNote (id, matterId, exhibitId, authorId, body, updatedAt, isPendingSync)
     VALUES (?, ?, ?, ?, ?, ?, 1)
     ON CONFLICT (id) DO UPDATE SET body = excluded.body, isPendingSync = 1,
       updatedAt = MAX(excluded.updatedAt, updatedAt + 1)
     WHERE body <> excluded.body`,
    [id, matterId, exhibitId, authorId, body, updatedAt],
  ];
}
