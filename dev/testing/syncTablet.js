import {runSaga} from 'redux-saga';
import {buildMarkupWrite} from 'database/markupRepository';
import {buildNoteWrite} from 'database/noteRepository';
import {countPendingRecords, saveSharingEnabled} from 'database/syncRepository';
import {getNoteId} from 'domain/markup/content';
import {exchangeRecords} from 'store/sync/exchangeRecords';
import {createInMemoryServer} from '../fakes/backend/inMemoryServer';
import {TEST_CODE} from '../fakes/backend/testCredentials';
import {createTestServices} from './createTestServices';
import {createTestWorkspace} from './createTestWorkspace';
import {getTestExhibitId, MATTER_ID} from './testBundles';

export const AMARA = 'amara@example.com';
export const TOM = 'tom@example.com';

const SERVER_URL = 'https://adduce.test';

export function createMarkupContent(changes) {
  return {
    exhibitId: getTestExhibitId('C-1'),
    documentSha256: 'a'.repeat(64),
    page: 1,
    kind: 'highlight',
    path: {rects: [{x: 0.1, y: 0.1, width: 0.5, height: 0.02}]},
    colour: '#FFE14D',
    visibility: 'team',
    createdAt: 1,
    ...changes,
  };
}

/** Publishes the test matter on `server` for Amara and Tom. `changes` replace its metadata. */
export function publishTestMatter(server, bytes, changes) {
  return server.publishMatter({
    id: MATTER_ID,
    title: 'Aster v. Birch',
    caseNumber: 'ARB 1',
    revision: 1,
    bundleUrl: URL.createObjectURL(new Blob([bytes])),
    memberEmails: [AMARA, TOM],
    ...changes,
  });
}

export async function createTeamServer(changes) {
  const server = createInMemoryServer();
  await publishTestMatter(server, 'bundle', changes);
  return server;
}

export async function createSession(server, email) {
  await server.requestCode(SERVER_URL, {email});
  const {token, user} = await server.verifyCode(SERVER_URL, {
    email,
    code: TEST_CODE,
  });
  return {session: {serverUrl: SERVER_URL, token}, userId: user.id};
}

/** Returns a tablet without a store, which shares the test matter and syncs only when a test calls `sync`. */
export async function createSyncTablet(server, email, bundlePath) {
  const {session, userId} = await createSession(server, email);
  const {services, workspace, database, importFile} = await createTestWorkspace(
    createTestServices({server}),
  );
  await importFile(bundlePath);
  await saveSharingEnabled(database, MATTER_ID, true);
  const actions = [];
  const record = {matterId: MATTER_ID, authorId: userId};

  const startSync = () =>
    runSaga(
      {
        context: {services, workspace: {...workspace, userId}},
        dispatch: action => actions.push(action),
        getState: () => ({
          account: {session},
          matter: {matter: {id: MATTER_ID}},
        }),
        onError: () => {},
      },
      exchangeRecords,
      MATTER_ID,
    );

  return {
    services,
    workspace,
    session,
    userId,
    actions,
    importFile,
    startSync,
    sync: () => startSync().toPromise(),
    /** Saves a marking, or with `deleted` its deletion, and resolves with its id. */
    async writeMarkup({
      id = crypto.randomUUID(),
      updatedAt = Date.now(),
      ...changes
    } = {}) {
      await database.executeBatch([
        buildMarkupWrite({
          ...createMarkupContent(changes),
          ...record,
          id,
          updatedAt,
        }),
      ]);
      return id;
    },
    writeNote(body, {label = 'C-1', updatedAt = Date.now()} = {}) {
      const exhibitId = getTestExhibitId(label);
      const id = getNoteId(exhibitId, userId);
      return database.executeBatch([
        buildNoteWrite({...record, id, exhibitId, body, updatedAt}),
      ]);
    },
    readMarkups: () =>
      database.query('SELECT * FROM Markup WHERE NOT deleted ORDER BY id'),
    readNotes: () => database.query('SELECT * FROM ExhibitNote ORDER BY id'),
    countPending: async () => (await countPendingRecords(database))[MATTER_ID],
    /** Awaits `onReply` after the server has answered the next sync and before the tablet sees the reply. */
    interceptNextReply(onReply) {
      const {syncMatter} = services.backend;
      services.backend.syncMatter = async (...request) => {
        services.backend.syncMatter = syncMatter;
        const response = await syncMatter(...request);
        await onReply(response);
        return response;
      };
    },
  };
}
