import {NativeModules} from 'react-native';
import initSqlJs from 'sql.js';
import {describeDatabaseContract} from '../../dev/testing/contracts/database';
import {createDatabase} from './database';
import {ErrorCode} from './errorCodes';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/mockReactNativeFs'),
);

function executeStatement(sqlite, {sql, params}) {
  try {
    const [{columns, values} = {values: []}] = sqlite.exec(sql, params);
    const rows = values.map(row =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
    return {type: 'success', result: {rows}};
  } catch (error) {
    return {type: 'error', result: {message: error.message}};
  }
}

let testIndex = 0;

/** Runs the library's own JavaScript over a native module backed by sql.js. */
async function createTestDatabase() {
  const SQL = await initSqlJs();
  const files = new Map();
  NativeModules.SQLite = {
    open({name}, onSuccess) {
      files.set(name, files.get(name) ?? new SQL.Database());
      setImmediate(onSuccess);
    },
    close: (_, onSuccess) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch({dbargs, executes}, onSuccess) {
      const sqlite = files.get(dbargs.dbname);
      setImmediate(() =>
        onSuccess(
          executes.map(statement => executeStatement(sqlite, statement)),
        ),
      );
    },
  };
  // The library tracks open databases by name for the life of the module.
  const prefix = testIndex++;
  const service = createDatabase();
  return {open: name => service.open(`${prefix}-${name}`)};
}

describeDatabaseContract(createTestDatabase);

describe('database adapter', () => {
  let database;

  beforeEach(async () => {
    database = await (await createTestDatabase()).open('adapter.db');
    await database.executeBatch([['CREATE TABLE Note (text TEXT)']]);
  });

  test('rejects a write to a full database with DISK_FULL', async () => {
    await database.query('PRAGMA max_page_count = 2');

    await expect(
      database.executeBatch([
        ['INSERT INTO Note VALUES (?)', ['x'.repeat(100_000)]],
      ]),
    ).rejects.toMatchObject({code: ErrorCode.DISK_FULL});
  });

  test('finishes a pending batch before it closes', async () => {
    const results = await Promise.allSettled([
      database.executeBatch([['INSERT INTO Note VALUES (?)', ['last']]]),
      database.close(),
    ]);

    expect(results.map(({status}) => status)).toEqual([
      'fulfilled',
      'fulfilled',
    ]);
  });

  test('rejects a call after close', async () => {
    await database.close();

    await expect(database.query('SELECT 1')).rejects.toThrow('is closed');
  });
});
