// SQLITE_MAX_VARIABLE_NUMBER before SQLite 3.32.
const MAX_PARAMETER_COUNT = 999;

const convertValue = value =>
  typeof value === 'boolean' ? Number(value) : value;

/** Builds multi-row INSERT statements for `rows`, whose keys are the same column names of `table`. */
export function buildInserts(table, rows) {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const chunkLength = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  const statements = [];
  for (let start = 0; start < rows.length; start += chunkLength) {
    const chunk = rows.slice(start, start + chunkLength);
    statements.push([
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${chunk.map(() => placeholders).join(', ')}`,
      chunk.flatMap(row => columns.map(column => convertValue(row[column]))),
    ]);
  }
  return statements;
}

/** Builds the UPDATE of those `values` that differ from `row`: a list of one statement, or none. */
export function buildUpdates(table, row, values) {
  const columns = Object.keys(values).filter(
    column => values[column] !== row[column],
  );
  if (columns.length === 0) {
    return [];
  }
  return [
    [
      `UPDATE ${table} SET ${columns.map(column => `${column} = ?`).join(', ')} WHERE id = ?`,
      [...columns.map(column => convertValue(values[column])), row.id],
    ],
  ];
}
