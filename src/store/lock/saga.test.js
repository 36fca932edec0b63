import {getMatterKeyName} from 'domain/secretNames';
import {ErrorCode} from 'services/errorCodes';
import {displayChanged} from 'store/display/slice';
import {selectMatter} from 'store/matter/selectors';
import {matterClosed, matterOpenRequested} from 'store/matter/slice';
import {
  matterDeleteRequested,
  selectDeletion,
  selectMatters,
} from 'store/matters/slice';
import {DISPLAY} from 'store/presentation/testing/presenter';
import {selectToast, toastCleared, toastShown} from 'store/toast/slice';
import {selectWorkspace} from 'store/workspace/slice';
import {importSample} from '../../../dev/testing/importSample';
import {createSignedInStore} from '../../../dev/testing/signIn';
import {
  selectBiometryType,
  selectIsMatterLocked,
  selectPromptedMatterTitle,
} from './selectors';
import {lockChangeRequested, lockScreenLeft, unlockRequested} from './slice';

const REJECTED = ErrorCode.AUTHENTICATION_REJECTED;
const getSystemTime = Date.now;

let testStore;
let keychain;
let appState;
let matterId;

const selectIsLockOn = state => selectMatters(state)[0].locked;

async function waitForPrompts({waitForState} = testStore) {
  await waitForState(selectPromptedMatterTitle);
  await waitForState(state => selectPromptedMatterTitle(state) === null);
}

/** Opens the matter, answering its prompts with `results` and then with success. */
async function openMatter(...results) {
  keychain.queueAuthenticationResults(...results);
  testStore.store.dispatch(matterOpenRequested({matterId}));
  await waitForPrompts();
}

function spendTimeInBackground(milliseconds, onReturn = () => {}) {
  appState.setState('background');
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getSystemTime() + milliseconds);
  onReturn();
  appState.setState('active');
}

beforeEach(async () => {
  testStore = await createSignedInStore();
  ({keychain, appState} = testStore.services);
  matterId = (await importSample(testStore)).id;
  testStore.store.dispatch(lockChangeRequested({matterId, isLocked: true}));
  await testStore.waitForState(selectIsLockOn);
  testStore.store.dispatch(toastCleared());
  keychain.promptTitles.length = 0;
});

afterEach(() => {
  testStore.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('opening a locked matter', () => {
  test('succeeds at the third prompt', async () => {
    await openMatter(REJECTED, REJECTED);

    expect(testStore.select(selectMatter).id).toBe(matterId);
  });

  test.each([
    ['three rejections', [REJECTED, REJECTED, REJECTED]],
    ['a cancel', [ErrorCode.CANCELLED]],
    ['a lock-out', [ErrorCode.AUTHENTICATION_LOCKED_OUT]],
    ['a missing passcode', [ErrorCode.BIOMETRY_NOT_ENROLLED]],
  ])('ends after %s', async (_, results) => {
    await openMatter(...results);

    expect(testStore.select(selectMatter)).toBeNull();
    expect(keychain.promptTitles).toHaveLength(results.length);
  });

  test('succeeds after the enrolled fingerprints have changed', async () => {
    await openMatter(ErrorCode.SECRET_INVALIDATED);

    expect(testStore.select(selectMatter).id).toBe(matterId);
  });

  test('still needs a successful read when the key is gone', async () => {
    const workspaceId = testStore.select(selectWorkspace).id;
    await keychain.removeSecret(getMatterKeyName(workspaceId, matterId));
    const writeResult = 'success';

    await openMatter(writeResult, ErrorCode.CANCELLED);

    expect(testStore.select(selectMatter)).toBeNull();
  });

  test('prompts again when the app restores it', async () => {
    await openMatter();
    keychain.queueAuthenticationResults(ErrorCode.CANCELLED);

    const restarted = await testStore.restart();
    await waitForPrompts(restarted);

    expect(restarted.select(selectMatter)).toBeNull();
  });
});

describe('an open matter with a lock', () => {
  beforeEach(() => openMatter());

  test.each([
    [59000, false],
    [60000, true],
    [-3600000, true],
  ])(
    'after the clock moves %d ms in the background, is locked: %s',
    (milliseconds, expected) => {
      spendTimeInBackground(milliseconds);

      expect(testStore.select(selectIsMatterLocked)).toBe(expected);
    },
  );

  test('locks while it is still in the background', async () => {
    jest.useFakeTimers();
    appState.setState('background');

    await jest.advanceTimersByTimeAsync(60000);

    expect(testStore.select(selectIsMatterLocked)).toBe(true);
  });

  test('opens again after authentication', async () => {
    spendTimeInBackground(60000);

    testStore.store.dispatch(unlockRequested());
    await waitForPrompts();

    expect(testStore.select(selectIsMatterLocked)).toBe(false);
    expect(testStore.select(selectMatter).id).toBe(matterId);
  });

  test('is not unlocked by a link that brings the app back', async () => {
    keychain.queueAuthenticationResults(ErrorCode.CANCELLED);

    spendTimeInBackground(60000, () =>
      testStore.store.dispatch(matterOpenRequested({matterId})),
    );
    await waitForPrompts();

    expect(testStore.select(selectMatter)).toBeNull();
  });

  test('takes its toast along when the user leaves the lock screen', () => {
    spendTimeInBackground(60000);
    testStore.store.dispatch(toastShown({message: 'C-41 has 5 pages'}));

    testStore.store.dispatch(lockScreenLeft());

    expect(testStore.select(selectToast)).toBeNull();
  });

  test('is hidden in the app switcher until it closes', () => {
    const {appSwitcherOverlay} = testStore.services;
    expect(appSwitcherOverlay.getIsEnabled()).toBe(true);

    testStore.store.dispatch(matterClosed());

    expect(appSwitcherOverlay.getIsEnabled()).toBe(false);
  });
});

test('hides the app in the app switcher while a display is connected', () => {
  testStore.store.dispatch(displayChanged(DISPLAY));

  expect(testStore.services.appSwitcherOverlay.getIsEnabled()).toBe(true);
});

describe('changing the lock', () => {
  async function turnLockOff() {
    testStore.store.dispatch(lockChangeRequested({matterId, isLocked: false}));
    await testStore.waitForState(state => !selectIsLockOn(state));
  }

  test('turns it off after one prompt', async () => {
    await turnLockOff();

    expect(keychain.promptTitles).toHaveLength(1);
  });

  test('leaves it on when authentication fails', async () => {
    keychain.queueAuthenticationResults(ErrorCode.AUTHENTICATION_LOCKED_OUT);

    testStore.store.dispatch(lockChangeRequested({matterId, isLocked: false}));
    await testStore.waitForState(selectToast);

    const restarted = await testStore.restart();
    expect(
      (await restarted.waitForState(state => selectMatters(state)[0])).locked,
    ).toBe(true);
  });

  test('explains that nothing is enrolled', async () => {
    await turnLockOff();
    keychain.setBiometryType(null);
    spendTimeInBackground(0);
    await testStore.waitForState(state => selectBiometryType(state) === null);
    testStore.store.dispatch(toastCleared());

    testStore.store.dispatch(lockChangeRequested({matterId, isLocked: true}));

    expect((await testStore.waitForState(selectToast)).message).toMatch(
      'first set up a fingerprint or face',
    );
  });
});

test('does not offer to delete a locked matter when authentication fails', async () => {
  keychain.queueAuthenticationResults(ErrorCode.AUTHENTICATION_LOCKED_OUT);

  testStore.store.dispatch(matterDeleteRequested(matterId));
  await testStore.waitForState(
    state => selectToast(state) ?? selectDeletion(state),
  );

  expect(testStore.select(selectDeletion)).toBeNull();
});
