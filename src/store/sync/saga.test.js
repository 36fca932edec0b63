import {matterClosed} from 'store/matter/slice';
import {
  deletionConfirmed,
  matterDeleteRequested,
  selectDeletion,
} from 'store/matters/slice';
import {noteChanged, selectNotes} from 'store/notes/slice';
import {importFile} from '../../../dev/testing/importFile';
import {signIn} from '../../../dev/testing/signIn';
import {AMARA, TOM} from '../../../dev/testing/syncTablet';
import {MATTER_ID, writeTestBundle} from '../../../dev/testing/testBundles';
import {selectPendingCount, selectSyncProblem} from './selectors';
import {syncRequested} from './slice';
import {
  createTeam,
  EXHIBIT_ID,
  openMatter,
  readColleagueNotes,
  saveNote,
  startSharing,
  waitForSyncState,
} from './testing/team';

let server;
let app;
let tom;

beforeEach(async () => {
  ({server, app, tom} = await createTeam());
});

afterEach(() => app.stop());

test("shows a colleague's note when the server announces it", async () => {
  await startSharing(app);
  await openMatter(app);

  await tom.writeNote('From Tom');
  await tom.sync();

  await app.waitForState(state => selectNotes(state).length > 0);
  expect(app.select(selectNotes)).toMatchObject([
    {authorId: tom.userId, body: 'From Tom'},
  ]);
});

test('reconnects a closed WebSocket and receives its announcements', async () => {
  const {backend} = app.services;
  const {subscribeToMatter} = backend;
  const reconnection = new Promise(resolve => {
    jest
      .spyOn(backend, 'subscribeToMatter')
      .mockImplementationOnce((session, matterId, {onClose}) => {
        queueMicrotask(() => onClose(new Error('socket closed')));
        return () => {};
      })
      .mockImplementationOnce((...socketArguments) => {
        resolve();
        return subscribeToMatter(...socketArguments);
      });
  });
  await startSharing(app);
  await openMatter(app);
  await reconnection;

  await tom.writeNote('From Tom');
  await tom.sync();

  await app.waitForState(state => selectNotes(state).length > 0);
  expect(app.select(selectNotes)).toMatchObject([{body: 'From Tom'}]);
});

describe('a note written offline', () => {
  let requestCount;

  beforeEach(async () => {
    await startSharing(app);
    await openMatter(app);
    app.services.network.setConnected(false);
    requestCount = app.services.backend.requests.length;
    app.store.dispatch(noteChanged({exhibitId: EXHIBIT_ID, body: 'Offline'}));
    await waitForSyncState(app, 'waiting');
    app.store.dispatch(matterClosed());
  });

  test('is queued without a request', () => {
    expect(app.services.backend.requests).toHaveLength(requestCount);
  });

  test('is sent on reconnection after its matter has closed', async () => {
    app.services.network.setConnected(true);

    await waitForSyncState(app, 'synced');
    expect(await readColleagueNotes(tom)).toEqual(['Offline']);
  });
});

test('sends the queue after a restart', async () => {
  await startSharing(app);
  app.services.network.setConnected(false);
  await saveNote(app, 'Before the restart');

  app = await app.restart();
  await waitForSyncState(app, 'waiting');
  app.services.network.setConnected(true);

  await waitForSyncState(app, 'synced');
  expect(await readColleagueNotes(tom)).toEqual(['Before the restart']);
});

describe('a non-member', () => {
  beforeEach(async () => {
    await server.setMembers(MATTER_ID, [TOM]);
    await saveNote(app, 'Kept');
    await startSharing(app, 'refused');
  });

  test('is told why nothing is sent', () => {
    expect(app.select(selectSyncProblem, MATTER_ID)).toBe('matter_not_found');
  });

  test('keeps the queue', () => {
    expect(app.select(selectPendingCount, MATTER_ID)).toBe(1);
  });

  test('sends the queue after admission', async () => {
    await server.setMembers(MATTER_ID, [AMARA, TOM]);

    app.store.dispatch(syncRequested(MATTER_ID));

    await waitForSyncState(app, 'synced');
    expect(await readColleagueNotes(tom)).toEqual(['Kept']);
  });
});

test('keeps the queue after a rejected token, and sends it after a new sign-in', async () => {
  await startSharing(app);
  await server.revokeAllSessions();
  await waitForSyncState(app, 'refused');
  await saveNote(app, 'Kept');
  await app.waitForState(state => selectPendingCount(state, MATTER_ID) === 1);

  await signIn(app, AMARA);

  await waitForSyncState(app, 'synced');
  expect(app.select(selectPendingCount, MATTER_ID)).toBe(0);
});

test('receives the shared work again after the matter is deleted and imported', async () => {
  await saveNote(app, 'Shared');
  await startSharing(app);
  app.store.dispatch(matterDeleteRequested(MATTER_ID));
  await app.waitForState(selectDeletion);
  app.store.dispatch(deletionConfirmed());
  await app.waitForState(state => !selectDeletion(state));

  await importFile(app, await writeTestBundle());
  await startSharing(app);
  await openMatter(app);

  await app.waitForState(state => selectNotes(state).length > 0);
  expect(app.select(selectNotes)).toMatchObject([{body: 'Shared'}]);
});
