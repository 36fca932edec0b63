import {createTestServices} from '../../dev/testing/createTestServices';
import {migrateDatabase, NewerDatabaseError} from './migrate';

const CREATE_TABLE = ['CREATE TABLE Item (name TEXT)'];
const INSERT_ROW = ["INSERT INTO Item VALUES ('first')"];

let database;

const listItems = () => database.query('SELECT name FROM Item', []);

beforeEach(async () => {
  database = await createTestServices().database.open('test.db');
});

test('only pending migrations run', async () => {
  await migrateDatabase(database, [CREATE_TABLE]);

  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

  expect(await listItems()).toEqual([{name: 'first'}]);
});

test('a migration that fails changes nothing', async () => {
  const failingMigration = [...INSERT_ROW, 'INSERT INTO Missing VALUES (1)'];

  await expect(
    migrateDatabase(database, [CREATE_TABLE, failingMigration]),
  ).rejects.toThrow();

  expect(await listItems()).toEqual([]);
});

test('a database of a newer release is refused', async () => {
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ROW]);

  await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow(
    NewerDatabaseError,
  );
});
