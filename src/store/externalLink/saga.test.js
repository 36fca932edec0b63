import {RELOCK_DELAY_MS} from 'domain/lock';
import {ErrorCode} from 'services/errorCodes';
import {signOutRequested} from 'store/account/slice';
import {selectHasLock, selectIsMatterLocked} from 'store/lock/selectors';
import {lockChangeRequested} from 'store/lock/slice';
import {selectMatterId} from 'store/matter/selectors';
import {matterClosed, matterOpenRequested} from 'store/matter/slice';
import {selectToast} from 'store/toast/slice';
import {selectLocation, selectOpenExhibit} from 'store/viewer/selectors';
import {selectIsGuest, selectWorkspace} from 'store/workspace/slice';
import {importFile} from '../../../dev/testing/importFile';
import {createSignedInStore, signIn} from '../../../dev/testing/signIn';
import {
  BRIEF_ID,
  MATTER_ID,
  writeTestBundle,
} from '../../../dev/testing/testBundles';

const OTHER_MATTER_ID = '7d1e2f30-4a5b-4c6d-8e7f-901a2b3c4d5e';
const LINK = `app://matter/${MATTER_ID}/exhibit/C-1?page=2`;
const LINKED_PAGE = {matterId: MATTER_ID, label: 'C-1', page: 2};

const selectOpenPage = state => ({
  matterId: selectMatterId(state),
  label: selectOpenExhibit(state)?.label,
  page: selectLocation(state)?.page,
});
const selectIsOnSecondPage = state => selectLocation(state)?.page === 2;
const selectIsClosed = state => selectMatterId(state) === null;

async function waitForSecondPage(app) {
  await app.waitForState(selectIsOnSecondPage);
  return app.select(selectOpenPage);
}

async function openMatter(matterId = MATTER_ID) {
  const app = await createSignedInStore();
  await importFile(app, await writeTestBundle());
  await importFile(app, await writeTestBundle({matterId: OTHER_MATTER_ID}));
  app.store.dispatch(matterOpenRequested({matterId}));
  await app.waitForState(selectLocation);
  return app;
}

async function openLockedMatter() {
  const app = await openMatter();
  app.store.dispatch(
    lockChangeRequested({matterId: MATTER_ID, isLocked: true}),
  );
  await app.waitForState(selectHasLock);
  return app;
}

/** The system delivers the link first, and then makes the app active. */
function openLinkAfterRelockDelay({services}) {
  services.appState.setState('background');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RELOCK_DELAY_MS + 1);
  services.links.openUrl(LINK);
  services.appState.setState('active');
}

afterEach(() => jest.restoreAllMocks());

describe('while the app runs', () => {
  test('a link opens its page in another matter', async () => {
    const app = await openMatter(OTHER_MATTER_ID);
    app.services.links.openUrl(LINK);
    expect(await waitForSecondPage(app)).toEqual(LINKED_PAGE);
  });

  test('a link to the open matter does not reopen it', async () => {
    const app = await openMatter();
    const matterState = app.store.getState().matter;
    app.services.links.openUrl(LINK);
    await waitForSecondPage(app);
    expect(app.store.getState().matter).toBe(matterState);
  });

  test('a link to a brief opens the brief', async () => {
    const app = await openMatter(OTHER_MATTER_ID);
    app.services.links.openUrl(`app://matter/${MATTER_ID}/brief/${BRIEF_ID}`);
    await app.waitForState(state => selectMatterId(state) === MATTER_ID);
    expect((await app.waitForState(selectLocation)).exhibitId).toBe(BRIEF_ID);
  });

  test('a link to a missing exhibit says so', async () => {
    const app = await openMatter();
    app.services.links.openUrl(`app://matter/${MATTER_ID}/exhibit/C-99`);
    expect((await app.waitForState(selectToast)).message).toBe(
      'Not in this bundle',
    );
  });

  test('a link to an unknown matter returns to Matters and says so', async () => {
    const app = await openMatter();
    app.services.links.openUrl('app://matter/unknown/exhibit/C-1');
    expect((await app.waitForState(selectToast)).message).toBe(
      'Matter not on this tablet',
    );
    expect(app.select(selectMatterId)).toBeNull();
  });

  test.each(['app://', `${LINK}&x=%E0%A4%A`, "app://matter/';--/exhibit/C-1"])(
    'the malformed link %s leaves the open page',
    async url => {
      const app = await openMatter();
      const expected = app.select(selectOpenPage);
      app.services.links.openUrl(url);
      expect((await app.waitForState(selectToast)).message).toMatch(
        'incomplete',
      );
      expect(app.select(selectOpenPage)).toEqual(expected);
    },
  );
});

test('a link that starts the app is opened in place of the last matter', async () => {
  const firstRun = await openMatter(OTHER_MATTER_ID);
  firstRun.services.links.setInitialUrl(LINK);
  const app = await firstRun.restart();
  expect(await app.waitForState(selectMatterId)).toBe(MATTER_ID);
  expect(await waitForSecondPage(app)).toEqual(LINKED_PAGE);
});

describe('a locked matter', () => {
  test('stays closed if authentication fails', async () => {
    const app = await openLockedMatter();
    app.store.dispatch(matterClosed());
    app.services.keychain.queueAuthenticationResults(
      ErrorCode.AUTHENTICATION_LOCKED_OUT,
    );
    app.services.links.openUrl(LINK);
    await app.waitForState(state => selectToast(state)?.tone === 'error');
    expect(app.select(selectMatterId)).toBeNull();
  });

  test('that re-locked opens at the link after authentication', async () => {
    const app = await openLockedMatter();
    openLinkAfterRelockDelay(app);
    await waitForSecondPage(app);
    expect(app.select(selectIsMatterLocked)).toBe(false);
  });

  test('that re-locked closes if authentication is cancelled', async () => {
    const app = await openLockedMatter();
    app.services.keychain.queueAuthenticationResults(ErrorCode.CANCELLED);
    openLinkAfterRelockDelay(app);
    await app.waitForState(selectIsClosed);
    expect(app.select(selectLocation)).toBeNull();
  });
});

describe('while signed out', () => {
  async function openLinkSignedOut() {
    const app = await openMatter(OTHER_MATTER_ID);
    app.store.dispatch(signOutRequested());
    await app.waitForState(
      state =>
        selectIsGuest(state) && selectWorkspace(state).status === 'ready',
    );
    app.services.links.openUrl(LINK);
    await app.waitForState(selectToast);
    return app;
  }

  test('a link opens nothing', async () => {
    const app = await openLinkSignedOut();
    expect(app.select(selectMatterId)).toBeNull();
  });

  test('a link opens after its account signs in', async () => {
    const app = await openLinkSignedOut();
    await signIn(app);
    expect(await waitForSecondPage(app)).toEqual(LINKED_PAGE);
  });

  test('a link does not open for another account', async () => {
    const app = await openLinkSignedOut();
    const guestToast = app.select(selectToast);
    await signIn(app, 'opponent@example.com');
    await app.waitForState(state => selectToast(state) !== guestToast);
    expect(app.select(selectMatterId)).toBeNull();
  });
});
