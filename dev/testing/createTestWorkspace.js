import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {listExhibits} from 'database/exhibitRepository';
import {migrateDatabase} from 'database/migrate';
import {buildInserts} from 'database/statements';
import {getSyncKeyName} from 'domain/secretNames';
import {importBundle} from 'store/bundleImport/pipeline/importBundle';
import {getContentUri} from '../fakes/filePicker';
import {createTestServices} from './createTestServices';
import {getTestExhibitId, MATTER_ID, PASSPHRASE} from './testBundles';

const WORKSPACE_ID = 'account';
const USER_ID = 'user';

/** Returns the SHA-256 of each file under `directory`, and null for each directory in staging. */
function hashFiles(directory) {
  const entries = readdirSync(directory, {recursive: true}).flatMap(name => {
    const path = `${directory}/${name}`;
    if (statSync(path).isDirectory()) {
      return name === 'matters' ? [] : [[name, null]];
    }
    const hash = createHash('sha256').update(readFileSync(path)).digest('hex');
    return [[name, hash]];
  });
  return Object.fromEntries(entries);
}

async function readRows(database) {
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND sql LIKE '%matterId%'",
  );
  const rows = {};
  for (const {name} of tables) {
    rows[name] = await database.query(`SELECT * FROM ${name}`);
  }
  return rows;
}

/** Returns functions that store the user's work on the test matter, as the other features do. */
export function createWorkWriter(database) {
  let rowCount = 0;
  const insertRow = (table, row) =>
    database.executeBatch(
      buildInserts(table, [
        {id: `${table}-${++rowCount}`, matterId: MATTER_ID, ...row},
      ]),
    );
  async function getPageColumns(label) {
    const exhibitId = getTestExhibitId(label);
    const [{documentSha256}] = await database.query(
      'SELECT documentSha256 FROM Exhibit WHERE id = ?',
      [exhibitId],
    );
    return {exhibitId, documentSha256, page: 1};
  }
  const recordColumns = {authorId: USER_ID, updatedAt: 1, isPendingSync: 1};

  return {
    addMarking: async (label, columns) =>
      insertRow('Markup', {
        ...(await getPageColumns(label)),
        ...recordColumns,
        kind: 'ink',
        pathJson: '{}',
        colour: 'red',
        visibility: 'team',
        createdAt: 1,
        ...columns,
      }),
    addNote: label =>
      insertRow('ExhibitNote', {
        ...recordColumns,
        exhibitId: getTestExhibitId(label),
        body: 'Ask about this',
      }),
    addStop: async label =>
      insertRow('HearingStop', {
        ...(await getPageColumns(label)),
        listId: 'list',
        position: rowCount,
        note: '',
      }),
    addClockRun: partyId =>
      insertRow('ClockRun', {partyId, startedAt: 1, endedAt: 2}),
  };
}

/** Opens a workspace without a store, for tests of the functions that take `{services, workspace}`. */
export async function createTestWorkspace(services = createTestServices()) {
  const {fileSystem, filePicker, keychain} = services;
  const database = await services.database.open(`${WORKSPACE_ID}.db`);
  const directory = `${fileSystem.dataDirectory}/${WORKSPACE_ID}`;
  await migrateDatabase(database);
  await fileSystem.makeDirectory(directory);
  const workspace = {id: WORKSPACE_ID, userId: USER_ID, database, directory};
  const context = {services, workspace};

  return {
    ...context,
    ...createWorkWriter(database),
    context,
    database,
    /** Imports `path` as Android's picker gives it. By default it answers with the test passphrase. */
    importFile: async (path, callbacks, importContext = context) =>
      importBundle(
        importContext,
        {
          source: 'file',
          file: await filePicker.describeFile(getContentUri(path)),
        },
        {
          requestPassphrase: ({isRetry}) => (isRetry ? null : PASSPHRASE),
          ...callbacks,
        },
      ),
    listExhibits: (matterId = MATTER_ID) => listExhibits(database, matterId),
    findExhibit: async label =>
      (await listExhibits(database, MATTER_ID)).find(
        exhibit => exhibit.label === label,
      ),
    listPageTexts: async label =>
      (
        await database.query(
          'SELECT text FROM PageText WHERE exhibitId = ? ORDER BY page',
          [getTestExhibitId(label)],
        )
      ).map(row => row.text),
    /** Returns every row, file and secret that an import can write. */
    readState: async () => ({
      rows: await readRows(database),
      files: hashFiles(directory),
      syncKey: await keychain.getSecret(
        getSyncKeyName(WORKSPACE_ID, MATTER_ID),
      ),
    }),
  };
}

/** Makes times and ids repeatable, so that the states of two workspaces can be compared. */
export function createDeterministicServices() {
  jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000);
  const services = createTestServices();
  let idCount = 0;
  return {
    ...services,
    crypto: {...services.crypto, randomUUID: () => `id-${++idCount}`},
    resetIds: () => (idCount = 0),
  };
}
