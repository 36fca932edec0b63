import SQLite from 'react-native-sqlite-storage';
import {ErrorCode, ServiceError} from './errorCodes';

const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL/;

// The library rejects with strings and plain objects as well as with errors.
function throwDatabaseError(error) {
  const message = error?.message ?? String(error);
  throw DISK_FULL_PATTERN.test(message)
    ? new ServiceError(ErrorCode.DISK_FULL, message, error)
    : new Error(message, {cause: error});
}

async function open(name) {
  // On iOS the default location is excluded from backups.
  const connection = await SQLite.openDatabase({
    name,
    location: 'default',
  }).catch(throwDatabaseError);
  let isClosed = false;
  let lastCall = Promise.resolve();

  // The library refuses to close during a transaction, and never answers a call made after close.
  function runInOrder(operation) {
    const result = lastCall.then(() => {
      if (isClosed) {
        throw new Error(`database ${name} is closed`);
      }
      return operation().catch(throwDatabaseError);
    });
    lastCall = result.catch(() => {});
    return result;
  }

  return {
    query: (sql, params = []) =>
      runInOrder(async () => {
        // Android binds every parameter of a read as text. This makes iOS do the same.
        const textParams = params.map(param => String(param ?? ''));
        const [result] = await connection.executeSql(sql, textParams);
        return result.rows.raw();
      }),
    executeBatch: statements =>
      runInOrder(async () => {
        if (statements.length > 0) {
          await connection.sqlBatch(statements);
        }
      }),
    close: () =>
      runInOrder(async () => {
        isClosed = true;
        await connection.close();
      }),
  };
}

export function createDatabase() {
  SQLite.enablePromise(true);
  return {open};
}
