import {selectMatter} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {selectMatters, selectMattersStatus} from 'store/matters/slice';
import {writeFailed} from 'store/pendingWrites/slice';
import {selectToast} from 'store/toast/slice';
import {selectIsGuest, selectWorkspace} from 'store/workspace/slice';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {importSample} from '../../../dev/testing/importSample';
import {createSignedInStore, signIn} from '../../../dev/testing/signIn';
import {
  selectAccount,
  selectAccountDialog,
  selectNeedsSignIn,
  selectServerUrl,
  selectSession,
} from './selectors';
import {serverUrlChanged, sessionRejected, signOutRequested} from './slice';

async function signOut({store, waitForState}) {
  store.dispatch(signOutRequested());
  await waitForState(
    state => selectIsGuest(state) && selectWorkspace(state).status === 'ready',
  );
}

async function listMatters({select, waitForState}) {
  await waitForState(state => selectMattersStatus(state) === 'ready');
  return select(selectMatters);
}

describe('restoring a session', () => {
  test('opens the same workspace after a restart, without a request', async () => {
    const testStore = await createSignedInStore();
    const {requests} = testStore.services.backend;
    const requestCount = requests.length;

    const restarted = await testStore.restart();

    expect(restarted.select(selectWorkspace)).toEqual(
      testStore.select(selectWorkspace),
    );
    expect(restarted.select(selectSession)).toEqual(
      testStore.select(selectSession),
    );
    expect(requests).toHaveLength(requestCount);
  });

  test('starts signed out after a reinstall that kept the keychain', async () => {
    const {keychain} = (await createSignedInStore()).services;

    const {select} = await createTestStore(createTestServices({keychain}));

    expect(select(selectIsGuest)).toBe(true);
  });

  test('opens the workspace when the keychain cannot be read', async () => {
    const testStore = await createSignedInStore();
    jest
      .spyOn(testStore.services.keychain, 'getSecret')
      .mockRejectedValue(new Error('keystore error'));

    const {select} = await testStore.restart();

    expect(select(selectIsGuest)).toBe(false);
    expect(select(selectNeedsSignIn)).toBe(true);
  });

  test('keeps a token with its own server when the address changes', async () => {
    const testStore = await createSignedInStore();
    const session = testStore.select(selectSession);
    testStore.store.dispatch(serverUrlChanged('https://other.test'));

    const {select} = await testStore.restart();

    expect(select(selectServerUrl)).toBe('https://other.test');
    expect(select(selectSession)).toEqual(session);
  });

  test('ignores an http default in a release build', async () => {
    const config = {
      defaultServerUrl: 'http://firm.test',
      allowsInsecureServer: false,
    };

    const {select} = await createTestStore(createTestServices({config}));

    expect(select(selectServerUrl)).toBeNull();
  });
});

describe('signing out', () => {
  test('stays signed out after a restart, also offline', async () => {
    const testStore = await createSignedInStore();
    testStore.services.network.setConnected(false);

    await signOut(testStore);

    expect((await testStore.restart()).select(selectAccount)).toBeNull();
  });

  test('revokes the token', async () => {
    const testStore = await createSignedInStore();
    const session = testStore.select(selectSession);

    await signOut(testStore);

    await expect(
      testStore.services.backend.getLicence(session),
    ).rejects.toMatchObject({code: 'unauthorized'});
  });

  test('keeps the matters for the next sign-in', async () => {
    const testStore = await createSignedInStore();
    const matter = await importSample(testStore);

    await signOut(testStore);
    await signIn(testStore);

    expect(await listMatters(testStore)).toEqual([matter]);
  });

  test('hides the matters from another account', async () => {
    const testStore = await createSignedInStore();
    await importSample(testStore);

    await signOut(testStore);
    await signIn(testStore, 'colleague@example.com');

    expect(await listMatters(testStore)).toEqual([]);
  });

  test('hides the matters from another server that claims the same user id', async () => {
    const testStore = await createSignedInStore();
    const {userId} = testStore.select(selectAccount);
    await importSample(testStore);

    await signOut(testStore);
    testStore.store.dispatch(serverUrlChanged('https://other.test'));
    const otherAccount = await signIn(testStore);

    expect(otherAccount.userId).toBe(userId);
    expect(await listMatters(testStore)).toEqual([]);
  });

  test('is refused while work is unsaved', async () => {
    const {store, select, waitForState} = await createSignedInStore();
    store.dispatch(writeFailed());

    store.dispatch(signOutRequested());

    expect((await waitForState(selectToast)).message).toMatch('not saved yet');
    expect(select(selectIsGuest)).toBe(false);
  });
});

describe('a rejected token', () => {
  test('leaves the matter open, also through the new sign-in', async () => {
    const testStore = await createSignedInStore();
    const {store, select, waitForState} = testStore;
    store.dispatch(
      matterOpenRequested({matterId: (await importSample(testStore)).id}),
    );
    const matter = await waitForState(selectMatter);

    store.dispatch(sessionRejected(select(selectSession)));
    expect(select(selectNeedsSignIn)).toBe(true);
    await signIn(testStore);

    expect(select(selectNeedsSignIn)).toBe(false);
    expect(select(selectMatter)).toBe(matter);
  });

  test('does not end a newer session', async () => {
    const testStore = await createSignedInStore();
    const oldSession = testStore.select(selectSession);
    await signIn(testStore);

    testStore.store.dispatch(sessionRejected(oldSession));

    expect(testStore.select(selectNeedsSignIn)).toBe(false);
  });
});

describe('the sample at the first sign-in', () => {
  test('is offered to a guest who tried it', async () => {
    const testStore = await createTestStore();
    await importSample(testStore);

    await signIn(testStore);

    expect(testStore.select(selectAccountDialog)).toBe('sampleOffer');
  });

  test('is not offered to a guest who did not', async () => {
    const {select} = await createSignedInStore();

    expect(select(selectAccountDialog)).toBeNull();
  });

  test('leaves the guest workspace', async () => {
    const testStore = await createTestStore();
    await importSample(testStore);

    await signIn(testStore);
    await signOut(testStore);

    expect(await listMatters(testStore)).toEqual([]);
  });
});
