import {randomBytes} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {selectNeedsSignIn} from 'store/account/selectors';
import {
  importCancelled,
  importDismissed,
  passphraseSubmitted,
  selectBundleImport,
} from 'store/bundleImport/slice';
import {selectMatterId} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {selectMatters} from 'store/matters/slice';
import {createInMemoryServer} from '../../../dev/fakes/backend/inMemoryServer';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {importFile, waitForImportStatus} from '../../../dev/testing/importFile';
import {createSignedInStore} from '../../../dev/testing/signIn';
import {AMARA, publishTestMatter} from '../../../dev/testing/syncTablet';
import {
  MATTER_ID,
  PASSPHRASE,
  writeTestBundle,
} from '../../../dev/testing/testBundles';
import {SEGMENT_BYTES} from './downloadBundle';
import {
  downloadCancelled,
  downloadDiscardRequested,
  downloadImportRequested,
  downloadRequested,
  selectDownload,
} from './slice';
import {getDownloadPaths} from './storage';

let server;
let app;

const selectTestDownload = state => selectDownload(state, MATTER_ID);
const waitForStatus = status =>
  app.waitForState(state => selectTestDownload(state)?.status === status);
const waitForRemoval = () =>
  app.waitForState(state => !selectTestDownload(state));

function hasDownloadFiles() {
  const {workspace} = app.store.getState();
  const {directory} = getDownloadPaths(workspace, MATTER_ID);
  return app.services.fileSystem.exists(directory);
}

async function publishBundle({isEncrypted = false, revision = 1} = {}) {
  const path = await writeTestBundle({isEncrypted, revision});
  await publishTestMatter(server, readFileSync(path), {
    encrypted: isEncrypted,
    revision,
  });
}

async function requestDownload() {
  const {session} = app.store.getState().account;
  const {matters} = await server.listMatters(session);
  app.store.dispatch(downloadRequested(matters[0]));
}

/** Downloads a file of two segments, and calls `interrupt` before the second request. */
async function interruptDownload(interrupt) {
  await publishTestMatter(server, randomBytes(SEGMENT_BYTES + 1000));
  const {downloader} = app.services;
  const {downloadToFile} = downloader;
  let requestCount = 0;
  downloader.downloadToFile = async request => {
    if (++requestCount === 2) {
      await interrupt();
    }
    return downloadToFile(request);
  };
  await requestDownload();
}

async function cancelAfterFirstSegment() {
  await interruptDownload(() => {
    app.store.dispatch(downloadCancelled(MATTER_ID));
    app.services.network.setConnected(false);
  });
  await waitForStatus('stopped');
}

beforeEach(async () => {
  server = createInMemoryServer();
  app = await createSignedInStore(createTestServices({server}), AMARA);
});

afterEach(() => app.stop());

test('imports a finished download and removes its files', async () => {
  await publishBundle();

  await requestDownload();

  await waitForImportStatus(app, 'succeeded');
  await waitForRemoval();
  expect(app.select(selectMatters)).toMatchObject([
    {source: 'server', serverMatterId: MATTER_ID, sharingEnabled: false},
  ]);
  expect(await hasDownloadFiles()).toBe(false);
});

test('keeps an encrypted download after a cancelled passphrase and a restart', async () => {
  await publishBundle({isEncrypted: true});
  await requestDownload();
  await waitForImportStatus(app, 'passphrase');
  app.store.dispatch(importCancelled());
  await waitForImportStatus(app, 'idle');

  app = await app.restart();
  await waitForStatus('ready');
  app.store.dispatch(downloadImportRequested(MATTER_ID));
  await waitForImportStatus(app, 'passphrase');
  app.store.dispatch(passphraseSubmitted(PASSPHRASE));

  await waitForImportStatus(app, 'succeeded');
  expect(app.select(selectMatters)).toMatchObject([{encrypted: true}]);
});

test('opens no dialog and changes no matter when it finishes while a matter is open', async () => {
  await importFile(app, await writeTestBundle());
  await publishBundle({revision: 2});
  app.store.dispatch(matterOpenRequested({matterId: MATTER_ID}));
  await app.waitForState(selectMatterId);

  await requestDownload();

  await waitForStatus('ready');
  expect(app.select(selectBundleImport).status).toBe('idle');
  expect(app.select(selectMatters)).toMatchObject([{revision: 1}]);
});

test('deletes a download that is not a bundle', async () => {
  await publishTestMatter(server, 'not a bundle');

  await requestDownload();

  const {failure} = await waitForImportStatus(app, 'failed');
  app.store.dispatch(importDismissed());
  await waitForRemoval();
  expect(failure.title).toBe('Bundle could not be read');
  expect(await hasDownloadFiles()).toBe(false);
});

test('offers a cancelled download after a restart', async () => {
  await cancelAfterFirstSegment();

  app = await app.restart();

  await waitForStatus('stopped');
  expect(app.select(selectTestDownload)).toMatchObject({
    receivedBytes: SEGMENT_BYTES,
    failure: null,
  });
});

test('removes the files of a discarded download', async () => {
  await cancelAfterFirstSegment();

  app.store.dispatch(downloadDiscardRequested(MATTER_ID));

  await waitForRemoval();
  expect(await hasDownloadFiles()).toBe(false);
});

test('waits for a lost connection and then finishes', async () => {
  await interruptDownload(() => app.services.network.setConnected(false));
  await waitForStatus('waiting');
  expect(app.select(selectTestDownload).receivedBytes).toBe(SEGMENT_BYTES);

  app.services.network.setConnected(true);

  await expect(waitForStatus('ready')).resolves.toBe(true);
});

test('asks for a new sign-in after status 401, and keeps the bytes', async () => {
  await interruptDownload(() => server.revokeAllSessions());

  await waitForStatus('stopped');

  expect(app.select(selectNeedsSignIn)).toBe(true);
  expect(app.select(selectTestDownload).receivedBytes).toBe(SEGMENT_BYTES);
});
