import {DAY_MS} from 'domain/licence';
import {selectIsLicensed} from 'store/account/selectors';
import {createEditAction} from 'store/editGuard';
import {selectReadOnlyReason} from 'store/matter/selectors';
import {matterOpenRequested} from 'store/matter/slice';
import {selectToast} from 'store/toast/slice';
import {importSample} from '../../../dev/testing/importSample';
import {createSignedInStore} from '../../../dev/testing/signIn';
import {selectLicence, selectLicenceDialog} from './selectors';
import {addonConfirmed} from './slice';

const getSystemTime = Date.now;

function setClockOffset(dayCount) {
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => getSystemTime() + dayCount * DAY_MS);
}

async function createStoreAfterTrial() {
  const testStore = await createSignedInStore();
  setClockOffset(15);
  await testStore.waitForState(state => !selectIsLicensed(state));
  return testStore;
}

async function getLicenceAfterRestart(testStore) {
  return (await testStore.restart()).waitForState(selectLicence);
}

afterEach(() => jest.restoreAllMocks());

test('makes matters read-only when the trial ends, without a restart', async () => {
  const {select} = await createStoreAfterTrial();

  expect(select(selectReadOnlyReason)).toBe('licence');
});

test('answers an edit after the trial with the licence options', async () => {
  const {store, select} = await createStoreAfterTrial();

  store.dispatch(createEditAction('test/edit')());

  expect(select(selectLicenceDialog)).toBe('licenceOptions');
});

test('stays ended after the clock is set back and the app restarts', async () => {
  const testStore = await createStoreAfterTrial();
  setClockOffset(0);

  expect((await getLicenceAfterRestart(testStore)).type).toBe('none');
});

test('keeps the add-on across a restart', async () => {
  const testStore = await createStoreAfterTrial();

  testStore.store.dispatch(addonConfirmed());

  expect((await getLicenceAfterRestart(testStore)).type).toBe('addon');
});

test('warns on opening a matter in the last five days', async () => {
  const testStore = await createSignedInStore();
  const {id: matterId} = await importSample(testStore);
  setClockOffset(11.5);
  await testStore.waitForState(state => selectLicence(state).isEndingSoon);

  testStore.store.dispatch(matterOpenRequested({matterId}));

  expect((await testStore.waitForState(selectToast)).message).toBe(
    'Your trial ends in 3 days.',
  );
});
