import {getUsedSeconds} from 'domain/clock';
import {selectParties} from 'store/matter/selectors';
import {selectToast} from 'store/toast/slice';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {
  allotmentsSaveRequested,
  clockPauseRequested,
  clockStartRequested,
  runDeleteRequested,
  runSaveRequested,
  selectClockRuns,
  selectRunningPartyId,
} from './slice';

let app;
let claimant;
let respondent;
let now;

const getUsedTime = party =>
  getUsedSeconds(app.select(selectClockRuns), party.id, now);

async function setRunningParty(party) {
  app.dispatch(party ? clockStartRequested(party.id) : clockPauseRequested());
  await app.waitForState(
    state => selectRunningPartyId(state) === (party?.id ?? null),
  );
}

async function recordRun(party, milliseconds) {
  await setRunningParty(party);
  now += milliseconds;
  await setRunningParty(null);
  return app.select(selectClockRuns).at(-1);
}

beforeEach(async () => {
  now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  app = await openDemoMatter();
  [claimant, respondent] = app.select(selectParties);
});

afterEach(() => jest.restoreAllMocks());

test('starting one party pauses the other', async () => {
  await setRunningParty(claimant);
  now += 120_000;
  await setRunningParty(respondent);
  now += 30_000;

  expect([claimant, respondent].map(getUsedTime)).toEqual([120, 30]);
});

test('a running clock counts the time that the app was terminated', async () => {
  await setRunningParty(claimant);
  now += 600_000;

  app = await app.restart();
  await app.waitForState(selectRunningPartyId);

  expect(getUsedTime(claimant)).toBe(600);
});

test('a run is not stored with a negative length after the system clock is set back', async () => {
  const run = await recordRun(claimant, -3_600_000);

  expect(run.endedAt).toBe(run.startedAt);
});

test('a reassigned run counts for the other party', async () => {
  const run = await recordRun(claimant, 60_000);

  app.dispatch(runSaveRequested({...run, partyId: respondent.id}));
  await app.waitForState(
    state => selectClockRuns(state)[0].partyId === respondent.id,
  );

  expect([claimant, respondent].map(getUsedTime)).toEqual([0, 60]);
});

test('Undo restores a deleted run', async () => {
  const run = await recordRun(claimant, 60_000);
  app.dispatch(runDeleteRequested(run));

  app.dispatch(
    (await app.waitForState(state => selectToast(state)?.button)).action,
  );
  await app.waitForState(state => selectClockRuns(state).length === 1);

  expect(app.select(selectClockRuns)).toEqual([run]);
});

test('editing allotments keeps each party’s prefixes and can add the Tribunal', async () => {
  const tribunal = {id: 'tribunal', name: 'Tribunal', allottedSeconds: 0};

  app.dispatch(
    allotmentsSaveRequested([
      {...claimant, allottedSeconds: 5400},
      respondent,
      tribunal,
    ]),
  );
  await app.waitForState(state => selectParties(state).length === 3);

  expect(app.select(selectParties)).toEqual([
    {...claimant, allottedSeconds: 5400},
    respondent,
    {...tribunal, prefixes: []},
  ]);
});
