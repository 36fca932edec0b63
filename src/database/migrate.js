import {initialSchema} from './migrations/initialSchema';

/** The statements at index N bring a database from version N to N + 1. Released entries never change. */
const MIGRATIONS = [initialSchema];

export class NewerDatabaseError extends Error {
  constructor(version, supportedVersion) {
    super(
      `Database version ${version} is newer than supported version ${supportedVersion}`,
    );
    this.name = 'NewerDatabaseError';
  }
}

async function readSchemaVersion(database) {
  await database.executeBatch([
    [
      'CREATE TABLE IF NOT EXISTS SchemaVersion (version INTEGER PRIMARY KEY)',
      [],
    ],
  ]);
  const [{version}] = await database.query(
    'SELECT COALESCE(MAX(version), 0) AS version FROM SchemaVersion',
    [],
  );
  return version;
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const version = await readSchemaVersion(database);
  if (version > migrations.length) {
    throw new NewerDatabaseError(version, migrations.length);
  }
  for (let index = version; index < migrations.length; index++) {
    await database.executeBatch([
      ...migrations[index].map(sql => [sql, []]),
      ['INSERT INTO SchemaVersion (version) VALUES (?)', [index + 1]],
    ]);
  }
}
