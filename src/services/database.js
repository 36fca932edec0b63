import SQLite from 'react-native-sqlite-storage';
import {createSerialQueue} from 'domain/serialQueue';
import {ErrorCode, ServiceError} from './errorCodes';
import {isDiskFullError} from './fileErrors';

// The library rejects with strings and plain objects as well as with errors.
async function throwDatabaseError(cause) {
  const error = new Error(cause?.message ?? String(cause), {cause});
  throw (await isDiskFullError(error))
    ? new ServiceError(ErrorCode.DISK_FULL, error.message, cause)
    : error;
}

async function open(name) {
  // On iOS the default location is excluded from backups.
  const connection = await SQLite.openDatabase({
    name,
    location: 'default',
  }).catch(throwDatabaseError);
  let isClosed = false;
  const queue = createSerialQueue();

  // The library refuses to close during a transaction, and never answers a call made after close.
  function runInOrder(operation) {
    return queue.runInOrder(() => {
      if (isClosed) {
        throw new Error(`database ${name} is closed`);
      }
      return operation().catch(throwDatabaseError);
    });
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
