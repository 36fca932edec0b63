/**
 * Whether the bytes of the FTS4 segments hold `word`, as a live token or a deleted one. Tokens are
 * prefix-compressed, so no other token of the test may start with the same letter.
 */
export async function isInSearchIndex(database, word) {
  const rows = await database.query(
    `SELECT 1 FROM (SELECT root AS block FROM PageSearch_segdir
       UNION ALL SELECT block FROM PageSearch_segments)
     WHERE instr(block, CAST(? AS BLOB))`,
    [word],
  );
  return rows.length > 0;
}
