import {getNoteId} from 'domain/markup/content';
import {ErrorCode} from 'services/errorCodes';
import {sampleImportRequested} from 'store/bundleImport/slice';
import {lockChangeRequested} from 'store/lock/slice';
import {selectMatterId} from 'store/matter/selectors';
import {matterClosed, matterOpenRequested} from 'store/matter/slice';
import {
  deletionConfirmed,
  matterDeleteRequested,
  selectDeletion,
  selectMatters,
} from 'store/matters/slice';
import {noteChanged, selectNotes} from 'store/notes/slice';
import {writeQueued} from 'store/pendingWrites/slice';
import {selectUserId} from 'store/workspace/slice';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {importFile} from '../../../dev/testing/importFile';
import {createSignedInStore, signIn} from '../../../dev/testing/signIn';
import {
  AMARA,
  createSyncTablet,
  createTeamServer,
  TOM,
} from '../../../dev/testing/syncTablet';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
} from '../../../dev/testing/testBundles';
import {
  selectPendingCount,
  selectSharingProposal,
  selectSyncProblem,
  selectSyncState,
} from './selectors';
import {
  sharingChangeRequested,
  sharingConfirmed,
  sharingDeclined,
  syncRequested,
} from './slice';

const EXHIBIT_ID = getTestExhibitId('C-1');

let bundlePath;
let server;
let app;
let tom;

const selectTestMatter = state =>
  selectMatters(state).find(matter => matter.id === MATTER_ID);
const selectState = state =>
  selectTestMatter(state) && selectSyncState(state, selectTestMatter(state));
const waitForSyncState = expected =>
  app.waitForState(state => selectState(state) === expected);
const countSyncRequests = () =>
  app.services.backend.requests.filter(({method}) => method === 'syncMatter')
    .length;

function requestSharing(isEnabled, matterId = MATTER_ID) {
  app.store.dispatch(sharingChangeRequested({matterId, isEnabled}));
}

async function startSharing(expectedState = 'synced') {
  requestSharing(true);
  await app.waitForState(selectSharingProposal);
  app.store.dispatch(sharingConfirmed());
  await waitForSyncState(expectedState);
}

async function openMatter() {
  app.store.dispatch(matterOpenRequested({matterId: MATTER_ID}));
  await app.waitForState(selectMatterId);
}

/** Saves a note whether or not its matter is open. */
async function saveNote(body) {
  const authorId = app.select(selectUserId);
  const note = {
    id: getNoteId(EXHIBIT_ID, authorId),
    matterId: MATTER_ID,
    exhibitId: EXHIBIT_ID,
    authorId,
    body,
    updatedAt: Date.now(),
  };
  app.store.dispatch(writeQueued({notes: [note]}));
  await app.waitForState(state => !state.pendingWrites.notes[note.id]);
}

async function readColleagueNotes() {
  await tom.sync();
  return (await tom.readNotes()).map(note => note.body);
}

beforeEach(async () => {
  bundlePath ??= await writeTestBundle();
  server = await createTeamServer();
  tom = await createSyncTablet(server, TOM, bundlePath);
  app = await createSignedInStore(createTestServices({server}), AMARA);
  await importFile(app, bundlePath);
});

afterEach(() => app.stop());

test('says how much earlier work will be sent, and sends none if the user declines', async () => {
  await saveNote('Earlier');

  requestSharing(true);
  const {localWork} = await app.waitForState(selectSharingProposal);
  app.store.dispatch(sharingDeclined());

  expect(localWork).toMatchObject({noteCount: 1, markingCount: 0});
  expect(await readColleagueNotes()).toEqual([]);
  expect(app.select(selectState)).toBe('off');
});

test('sends the earlier work of a matter that was imported from a file', async () => {
  await saveNote('Earlier');

  await startSharing();

  expect(await readColleagueNotes()).toEqual(['Earlier']);
});

test("shows a colleague's note when the server announces it", async () => {
  await startSharing();
  await openMatter();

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
  await startSharing();
  await openMatter();
  await reconnection;

  await tom.writeNote('From Tom');
  await tom.sync();

  await app.waitForState(state => selectNotes(state).length > 0);
  expect(app.select(selectNotes)).toMatchObject([{body: 'From Tom'}]);
});

test('queues offline without a request, and sends for a closed matter on reconnection', async () => {
  await startSharing();
  await openMatter();
  app.services.network.setConnected(false);
  const requestCount = app.services.backend.requests.length;

  app.store.dispatch(noteChanged({exhibitId: EXHIBIT_ID, body: 'Offline'}));
  await waitForSyncState('waiting');
  app.store.dispatch(matterClosed());
  expect(app.services.backend.requests).toHaveLength(requestCount);
  app.services.network.setConnected(true);

  await waitForSyncState('synced');
  expect(await readColleagueNotes()).toEqual(['Offline']);
});

test('sends the queue after a restart', async () => {
  await startSharing();
  app.services.network.setConnected(false);
  await saveNote('Before the restart');

  app = await app.restart();
  await waitForSyncState('waiting');
  app.services.network.setConnected(true);

  await waitForSyncState('synced');
  expect(await readColleagueNotes()).toEqual(['Before the restart']);
});

test('keeps the queue of a non-member, says why, and sends it after admission', async () => {
  await server.setMembers(MATTER_ID, [TOM]);
  await saveNote('Kept');

  await startSharing('refused');
  expect(app.select(selectSyncProblem, MATTER_ID)).toBe('matter_not_found');
  expect(app.select(selectPendingCount, MATTER_ID)).toBe(1);

  await server.setMembers(MATTER_ID, [AMARA, TOM]);
  app.store.dispatch(syncRequested(MATTER_ID));
  await waitForSyncState('synced');
  expect(await readColleagueNotes()).toEqual(['Kept']);
});

test('keeps the queue after a rejected token, and sends it after a new sign-in', async () => {
  await startSharing();
  await server.revokeAllSessions();
  await waitForSyncState('refused');
  await saveNote('Kept');
  await app.waitForState(state => selectPendingCount(state, MATTER_ID) === 1);

  await signIn(app, AMARA);

  await waitForSyncState('synced');
  expect(app.select(selectPendingCount, MATTER_ID)).toBe(0);
});

test('sends nothing once sharing is turned off', async () => {
  await startSharing();
  requestSharing(false);
  await waitForSyncState('off');
  const requestCount = countSyncRequests();

  await saveNote('Private');
  app = await app.restart();
  await waitForSyncState('off');

  expect(countSyncRequests()).toBe(requestCount);
});

test('does not share a locked matter without authentication', async () => {
  app.store.dispatch(
    lockChangeRequested({matterId: MATTER_ID, isLocked: true}),
  );
  await app.waitForState(state => selectTestMatter(state).locked);
  app.services.keychain.queueAuthenticationResults(
    ErrorCode.AUTHENTICATION_LOCKED_OUT,
  );

  requestSharing(true);

  await app.waitForState(state => state.toast.current?.tone === 'error');
  expect(app.select(selectSharingProposal)).toBeNull();
});

test('does not offer to share the sample', async () => {
  app.store.dispatch(sampleImportRequested());
  const sample = await app.waitForState(state =>
    selectMatters(state).find(matter => matter.source === 'sample'),
  );

  requestSharing(true, sample.id);
  await openMatter();

  expect(app.select(selectSharingProposal)).toBeNull();
  expect(countSyncRequests()).toBe(0);
});

test('receives the shared work again after the matter is deleted and imported', async () => {
  await saveNote('Shared');
  await startSharing();
  app.store.dispatch(matterDeleteRequested(MATTER_ID));
  await app.waitForState(selectDeletion);
  app.store.dispatch(deletionConfirmed());
  await app.waitForState(state => !selectDeletion(state));

  await importFile(app, bundlePath);
  await startSharing();
  await openMatter();

  await app.waitForState(state => selectNotes(state).length > 0);
  expect(app.select(selectNotes)).toMatchObject([{body: 'Shared'}]);
});
