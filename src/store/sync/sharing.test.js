import {ErrorCode} from 'services/errorCodes';
import {sampleImportRequested} from 'store/bundleImport/slice';
import {lockChangeRequested} from 'store/lock/slice';
import {selectMatters} from 'store/matters/slice';
import {MATTER_ID} from '../../../dev/testing/testBundles';
import {selectSharingProposal} from './selectors';
import {sharingDeclined} from './slice';
import {
  countSyncRequests,
  createTeam,
  openMatter,
  readColleagueNotes,
  requestSharing,
  saveNote,
  selectTestMatter,
  selectTestSyncState,
  startSharing,
  waitForSyncState,
} from './testing/team';

let app;
let tom;

beforeEach(async () => {
  ({app, tom} = await createTeam());
});

afterEach(() => app.stop());

test('says how much earlier work will be sent', async () => {
  await saveNote(app, 'Earlier');

  requestSharing(app, true);

  const {localWork} = await app.waitForState(selectSharingProposal);
  expect(localWork).toMatchObject({noteCount: 1, markingCount: 0});
});

test('sends no earlier work if the user declines', async () => {
  await saveNote(app, 'Earlier');
  requestSharing(app, true);
  await app.waitForState(selectSharingProposal);

  app.store.dispatch(sharingDeclined());

  expect(await readColleagueNotes(tom)).toEqual([]);
  expect(app.select(selectTestSyncState)).toBe('off');
});

test('sends the earlier work of a matter that was imported from a file', async () => {
  await saveNote(app, 'Earlier');

  await startSharing(app);

  expect(await readColleagueNotes(tom)).toEqual(['Earlier']);
});

test('sends nothing once sharing is turned off', async () => {
  await startSharing(app);
  requestSharing(app, false);
  await waitForSyncState(app, 'off');
  const requestCount = countSyncRequests(app);

  await saveNote(app, 'Private');
  app = await app.restart();
  await waitForSyncState(app, 'off');

  expect(countSyncRequests(app)).toBe(requestCount);
});

test('does not share a locked matter without authentication', async () => {
  app.store.dispatch(
    lockChangeRequested({matterId: MATTER_ID, isLocked: true}),
  );
  await app.waitForState(state => selectTestMatter(state).locked);
  app.services.keychain.queueAuthenticationResults(
    ErrorCode.AUTHENTICATION_LOCKED_OUT,
  );

  requestSharing(app, true);

  await app.waitForState(state => state.toast.current?.tone === 'error');
  expect(app.select(selectSharingProposal)).toBeNull();
});

test('does not offer to share the sample', async () => {
  app.store.dispatch(sampleImportRequested());
  const sample = await app.waitForState(state =>
    selectMatters(state).find(matter => matter.source === 'sample'),
  );

  requestSharing(app, true, sample.id);
  await openMatter(app);

  expect(app.select(selectSharingProposal)).toBeNull();
  expect(countSyncRequests(app)).toBe(0);
});
