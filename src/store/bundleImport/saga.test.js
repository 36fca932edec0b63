import sampleSeed from 'assets/sample/seed.json';
import {ErrorCode} from 'services/errorCodes';
import {getFileUri} from 'services/fileUri';
import {selectIncomingBundle} from 'store/incomingBundle/slice';
import {lockChangeRequested} from 'store/lock/slice';
import {selectExhibits, selectMatter} from 'store/matter/selectors';
import {matterClosed, matterOpenRequested} from 'store/matter/slice';
import {
  deletionConfirmed,
  matterDeleteRequested,
  selectDeletion,
  selectMatters,
} from 'store/matters/slice';
import {noteChanged} from 'store/notes/slice';
import {selectHasWriteFailed} from 'store/pendingWrites/slice';
import {selectToast} from 'store/toast/slice';
import {selectWorkspace} from 'store/workspace/slice';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  importFile,
  startImport,
  waitForImportStatus,
} from '../../../dev/testing/importFile';
import {createSignedInStore, signIn} from '../../../dev/testing/signIn';
import {
  getTestExhibitId,
  MATTER_ID,
  PASSPHRASE,
  writeTestBundle,
} from '../../../dev/testing/testBundles';
import {waitForRemoval} from '../../../dev/testing/waitForRemoval';
import {
  importCancelled,
  importDismissed,
  passphraseSubmitted,
  sameRevisionConfirmed,
  sampleOpenRequested,
  selectBundleImport,
} from './slice';

const OTHER_EXHIBITS = {'C-7': ['invoice']};

describe('the sample', () => {
  async function openSample({store, waitForState}) {
    store.dispatch(sampleOpenRequested());
    return waitForState(selectMatter);
  }

  test('opens after its import, without a dialog', async () => {
    const tablet = await createTestStore();

    expect((await openSample(tablet)).source).toBe('sample');
    expect(tablet.select(selectBundleImport).status).toBe('idle');
  });

  test("has its seed once, with the workspace's user as author", async () => {
    const tablet = await createTestStore();
    await openSample(tablet);
    tablet.store.dispatch(matterClosed());
    await openSample(tablet);

    const database = await tablet.openDatabase();
    expect(await database.query('SELECT authorId FROM Markup')).toEqual(
      sampleSeed.markups.map(() => ({authorId: 'guest'})),
    );
  });
});

describe('a picked file', () => {
  let tablet;
  beforeEach(async () => {
    tablet = await createSignedInStore();
  });

  test('appears in the list of matters', async () => {
    await importFile(tablet, await writeTestBundle());

    expect(tablet.select(selectMatters)).toMatchObject([
      {title: 'Aster v. Birch', exhibitCount: 3, pageCount: 5},
    ]);
  });

  test('is imported after a wrong passphrase and the right one', async () => {
    const path = await writeTestBundle({isEncrypted: true});
    await startImport(tablet, path, 'passphrase');

    tablet.store.dispatch(passphraseSubmitted('wrong'));
    await tablet.waitForState(
      state => selectBundleImport(state).passphraseState === 'wrong',
    );
    tablet.store.dispatch(passphraseSubmitted(PASSPHRASE));

    const {summary} = await waitForImportStatus(tablet, 'succeeded');
    expect(summary.outcome).toBe('imported');
  });

  test('can be cancelled while a wrong passphrase is being checked', async () => {
    const path = await writeTestBundle({isEncrypted: true});
    await startImport(tablet, path, 'passphrase');

    tablet.store.dispatch(passphraseSubmitted('wrong'));
    tablet.store.dispatch(importCancelled());

    await waitForImportStatus(tablet, 'idle');
    expect(tablet.select(selectMatters)).toEqual([]);
  });

  test('with a repeated revision number shows the differences and waits', async () => {
    await importFile(tablet, await writeTestBundle());
    const path = await writeTestBundle({exhibits: OTHER_EXHIBITS});

    const {summary} = await startImport(tablet, path, 'confirmation');
    expect(summary.changes.added).toEqual(['C-7']);

    tablet.store.dispatch(sameRevisionConfirmed());
    await waitForImportStatus(tablet, 'succeeded');
    expect(tablet.select(selectMatters)[0].exhibitCount).toBe(1);
  });

  test('updates the open matter', async () => {
    const matterId = await importFile(tablet, await writeTestBundle());
    tablet.store.dispatch(matterOpenRequested({matterId}));
    await tablet.waitForState(selectMatter);

    await importFile(
      tablet,
      await writeTestBundle({revision: 2, exhibits: OTHER_EXHIBITS}),
    );

    await tablet.waitForState(state => selectMatter(state).revision === 2);
    expect(tablet.select(selectExhibits)[0].label).toBe('C-7');
  });

  test('keeps a withdrawn exhibit whose only note failed to save', async () => {
    const exhibitId = getTestExhibitId('R-1');
    const matterId = await importFile(tablet, await writeTestBundle());
    tablet.store.dispatch(matterOpenRequested({matterId}));
    await tablet.waitForState(selectMatter);
    tablet.services.database.setWriteError(ErrorCode.DISK_FULL);
    tablet.store.dispatch(noteChanged({exhibitId, body: 'Ask about this'}));
    await tablet.waitForState(selectHasWriteFailed);
    tablet.services.database.setWriteError(null);

    await importFile(
      tablet,
      await writeTestBundle({revision: 2, exhibits: OTHER_EXHIBITS}),
    );

    await tablet.waitForState(state => selectMatter(state).revision === 2);
    expect(tablet.select(selectExhibits)).toContainEqual(
      expect.objectContaining({id: exhibitId, isWithdrawn: true}),
    );
  });
});

describe('a locked matter whose authentication fails', () => {
  let tablet;
  beforeEach(async () => {
    tablet = await createSignedInStore();
    const matterId = await importFile(tablet, await writeTestBundle());
    tablet.store.dispatch(lockChangeRequested({matterId, isLocked: true}));
    await tablet.waitForState(state => selectMatters(state)[0].locked);
    tablet.services.keychain.queueAuthenticationResults(
      ErrorCode.AUTHENTICATION_LOCKED_OUT,
    );
  });

  test('is not updated', async () => {
    await startImport(tablet, await writeTestBundle({revision: 2}), 'running');

    await waitForImportStatus(tablet, 'idle');
    expect(tablet.select(selectMatters)[0].revision).toBe(1);
  });

  test('is not offered for deletion', async () => {
    tablet.store.dispatch(matterDeleteRequested(MATTER_ID));

    await tablet.waitForState(state => selectToast(state).tone === 'error');
    expect(tablet.select(selectDeletion)).toBeNull();
  });
});

test('a failed deletion is shown and keeps the matter', async () => {
  const tablet = await createSignedInStore();
  await importFile(tablet, await writeTestBundle());
  tablet.store.dispatch(matterDeleteRequested(MATTER_ID));
  await tablet.waitForState(selectDeletion);

  tablet.services.database.failNextWrite();
  tablet.store.dispatch(deletionConfirmed());

  const {message} = await tablet.waitForState(selectToast);
  expect(message).toContain('The matter could not be deleted.');
  expect(tablet.select(selectMatters)).toHaveLength(1);
});

test('start-up removes an import that was interrupted', async () => {
  const tablet = await createSignedInStore();
  const {fileSystem} = tablet.services;
  const {directory} = tablet.select(selectWorkspace);
  await fileSystem.makeDirectory(`${directory}/staging/files`);

  await tablet.restart();

  await waitForRemoval(fileSystem, `${directory}/staging`);
  expect(await fileSystem.listDirectory(directory)).toEqual([]);
});

describe('a file opened from another app', () => {
  test('that launches the app is imported', async () => {
    const tablet = await createSignedInStore();
    tablet.services.links.setInitialUrl(getFileUri(await writeTestBundle()));

    const {summary} = await waitForImportStatus(
      await tablet.restart(),
      'succeeded',
    );
    expect(summary.matterId).toBe(MATTER_ID);
  });

  test('while signed out is imported after sign-in', async () => {
    const tablet = await createTestStore();
    tablet.services.links.openUrl(getFileUri(await writeTestBundle()));
    expect(tablet.select(selectBundleImport).status).toBe('idle');

    await signIn(tablet);

    await waitForImportStatus(tablet, 'succeeded');
    expect(tablet.select(selectMatters)).toHaveLength(1);
  });

  test('waits until the result of the previous import is dismissed', async () => {
    const tablet = await createSignedInStore();
    await startImport(tablet, await writeTestBundle());
    const path = await writeTestBundle({revision: 2});
    tablet.services.links.openUrl(getFileUri(path));
    await tablet.services.filePicker.describeFile(getFileUri(path));
    expect(tablet.select(selectBundleImport).summary.revision).toBe(1);

    tablet.store.dispatch(importDismissed());

    const {summary} = await waitForImportStatus(tablet, 'succeeded');
    expect(summary.revision).toBe(2);
  });

  test('is not confused with a citation link', async () => {
    const tablet = await createTestStore();

    tablet.services.links.openUrl(`app://matter/${MATTER_ID}/exhibit/C-1`);

    expect(tablet.select(selectIncomingBundle).uris).toEqual([]);
  });
});
