import {createWriteFailure} from './errors';

const READ_STATEMENT = /^\s*(SELECT|WITH|PRAGMA|EXPLAIN)\b/i;
// The size of Android's CursorWindow.
const MAX_ROW_LENGTH = 2 * 1024 * 1024;

function validateParams(sql, params) {
  params.forEach((param, index) => {
    if (
      param !== null &&
      typeof param !== 'string' &&
      !Number.isFinite(param)
    ) {
      throw new TypeError(
        `params[${index}] must be a string, a finite number or null, got ${param} in: ${sql}`,
      );
    }
  });
}

function validateRowLength(sql, row) {
  let length = 0;
  for (const column in row) {
    length += row[column]?.length ?? 0;
  }
  if (length > MAX_ROW_LENGTH) {
    throw new RangeError(`row exceeds ${MAX_ROW_LENGTH} bytes in: ${sql}`);
  }
}

function runQuery(sqlite, sql, params) {
  if (!READ_STATEMENT.test(sql)) {
    throw new TypeError(`query() only reads; use executeBatch() for: ${sql}`);
  }
  validateParams(sql, params);
  const statement = sqlite.prepare(sql);
  try {
    // Android binds every parameter of a read as text.
    statement.bind(params.map(param => String(param ?? '')));
    const rows = [];
    while (statement.step()) {
      const row = statement.getAsObject();
      validateRowLength(sql, row);
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function runTransaction(sqlite, statements) {
  const preparedStatements = new Map();
  sqlite.run('BEGIN');
  try {
    for (const [sql, params = []] of statements) {
      validateParams(sql, params);
      if (!preparedStatements.has(sql)) {
        preparedStatements.set(sql, sqlite.prepare(sql));
      }
      preparedStatements.get(sql).run(params);
    }
    sqlite.run('COMMIT');
  } catch (error) {
    sqlite.run('ROLLBACK');
    throw error;
  } finally {
    preparedStatements.forEach(statement => statement.free());
  }
}

const restoreEmptyDatabase = SQL => ({sqlite: new SQL.Database()});

/**
 * A database keeps its content when a connection closes, so opening it again is a restart.
 *
 * @param restoreDatabase `(SQL, name)` → `{sqlite, saveTransaction?(statements)}`, for persistence.
 */
export function createFakeDatabase({
  loadSqlJs,
  restoreDatabase = restoreEmptyDatabase,
}) {
  const databases = new Map();
  const writeFailure = createWriteFailure();

  async function open(name) {
    if (!databases.has(name)) {
      databases.set(
        name,
        loadSqlJs().then(SQL => restoreDatabase(SQL, name)),
      );
    }
    const {sqlite, saveTransaction} = await databases.get(name);
    let isClosed = false;
    let lastCall = Promise.resolve();

    // An operation starts at once, so that a reload cannot drop it, and settles in call order.
    function runInOrder(operation) {
      const result = new Promise(resolve => {
        if (isClosed) {
          throw new Error(`database ${name} is closed`);
        }
        resolve(operation());
      });
      lastCall = Promise.allSettled([lastCall, result]).then(() => {});
      return lastCall.then(() => result);
    }

    return {
      query: (sql, params = []) =>
        runInOrder(() => runQuery(sqlite, sql, params)),
      executeBatch: statements =>
        runInOrder(() => {
          if (statements.length === 0) {
            return undefined;
          }
          writeFailure.throwIfSet();
          runTransaction(sqlite, statements);
          return saveTransaction?.(statements);
        }),
      close: () =>
        runInOrder(() => {
          isClosed = true;
        }),
    };
  }

  return {
    open,

    ...writeFailure.controls,
    /** Frees the memory of every database, and its content with it. */
    async closeAll() {
      for (const database of databases.values()) {
        (await database).sqlite.close();
      }
      databases.clear();
    },
  };
}
