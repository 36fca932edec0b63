import fc from 'fast-check';
import {getNoteId} from 'domain/markup/content';
import {ApiError, ApiErrorCode} from 'http/apiError';
import {
  AMARA,
  createSyncTablet,
  createTeamServer,
  TOM,
} from '../../../dev/testing/syncTablet';
import {
  getTestExhibitId,
  writeTestBundle,
} from '../../../dev/testing/testBundles';

const SEED = 20270111;
const RUN_COUNT = 40;
const HOUR_MS = 3600000;

// Two of the tablets are Amara's, so that her notes conflict and either can delete her markings.
const TABLET_EMAILS = [AMARA, AMARA, TOM];

const tabletIndexArbitrary = fc.nat(TABLET_EMAILS.length - 1);
const editArbitrary = fc.oneof(
  fc.record({type: fc.constant('mark')}),
  fc.record({type: fc.constant('delete'), markupIndex: fc.nat(9)}),
  fc.record({
    type: fc.constant('note'),
    label: fc.constantFrom('C-1', 'C-2'),
    isCleared: fc.constantFrom(false, false, true),
  }),
);
const syncArbitrary = fc.record({
  type: fc.constant('sync'),
  outcome: fc.constantFrom('reply', 'reply', 'lostReply', 'restart'),
  editInFlight: fc.option(editArbitrary, {freq: 2}),
});
const scenarioArbitrary = fc.record({
  isEncrypted: fc.boolean(),
  clockSkews: fc.array(fc.constantFrom(-HOUR_MS, -40, 0, 40, HOUR_MS), {
    minLength: TABLET_EMAILS.length,
    maxLength: TABLET_EMAILS.length,
  }),
  steps: fc.array(
    fc.tuple(tabletIndexArbitrary, fc.oneof(editArbitrary, syncArbitrary)),
    {minLength: 20, maxLength: 80, size: 'max'},
  ),
});

/** `Date.now()` is the server's time during a request, and otherwise that of the acting tablet. */
function createClock(server) {
  const clock = {serverTime: 1_800_000_000_000, skew: 0};
  jest
    .spyOn(Date, 'now')
    .mockImplementation(() => clock.serverTime + clock.skew);
  const {syncMatter} = server;
  server.syncMatter = async (...request) => {
    const {skew} = clock;
    clock.skew = 0;
    const response = await syncMatter(...request);
    clock.skew = skew;
    clock.serverTime += 3;
    return response;
  };
  return clock;
}

async function applyEdit(model, tablet, edit) {
  if (edit.type === 'mark') {
    model.createdIds.push(await tablet.writeMarkup());
  } else if (edit.type === 'note') {
    const body = edit.isCleared ? '' : `Text ${++model.noteCount}`;
    await tablet.writeNote(body, {label: edit.label});
    return {id: getNoteId(getTestExhibitId(edit.label), tablet.userId), body};
  } else {
    const ownMarkups = (await tablet.readMarkups())
      .filter(markup => markup.authorId === tablet.userId)
      .map(markup => markup.id);
    const ownIds = model.createdIds.filter(id => ownMarkups.includes(id));
    const id = ownIds[edit.markupIndex % ownIds.length];
    if (id) {
      await tablet.writeMarkup({id, deleted: true});
      model.deletions.push({tablet, id});
    }
  }
  return null;
}

/** A restart ends the sync where it is. The next one starts from the database, as after a launch. */
async function applySync(model, tablet, {outcome, editInFlight}) {
  let editedNote = null;
  tablet.interceptNextReply(async () => {
    editedNote = editInFlight && (await applyEdit(model, tablet, editInFlight));
    if (outcome === 'lostReply') {
      throw new ApiError(ApiErrorCode.NETWORK, 'reply was lost');
    }
    if (outcome === 'restart') {
      task.cancel();
    }
  });
  const task = tablet.startSync();
  await task.toPromise().catch(error => {
    if (error.code !== ApiErrorCode.NETWORK) {
      throw error;
    }
  });

  // Clearing a note that is already empty is not an edit.
  if (outcome === 'reply' && editedNote?.body) {
    await tablet.sync();
    expect(await tablet.readNotes()).toContainEqual(
      expect.objectContaining({...editedNote, isPendingSync: 0}),
    );
  }
}

async function expectNoDeletedMarkup(model, tablet) {
  const liveIds = (await tablet.readMarkups()).map(markup => markup.id);
  const restored = model.deletions.filter(
    deletion => deletion.tablet === tablet && liveIds.includes(deletion.id),
  );
  expect(restored.map(({id}) => id)).toEqual([]);
}

const readRecords = async tablet => ({
  markups: await tablet.readMarkups(),
  notes: await tablet.readNotes(),
  pendingCount: await tablet.countPending(),
});

async function runScenario(bundlePath, {isEncrypted, clockSkews, steps}) {
  const server = await createTeamServer({encrypted: isEncrypted});
  const clock = createClock(server);
  const tablets = [];
  for (const email of TABLET_EMAILS) {
    tablets.push(await createSyncTablet(server, email, bundlePath));
  }
  const model = {createdIds: [], deletions: [], noteCount: 0};
  function activateTablet(index) {
    clock.serverTime += 17;
    clock.skew = clockSkews[index];
    return tablets[index];
  }

  for (const [index, step] of steps) {
    const tablet = activateTablet(index);
    await (step.type === 'sync' ? applySync : applyEdit)(model, tablet, step);
    await expectNoDeletedMarkup(model, tablet);
  }
  // In the first round every tablet sends, and in the second every tablet receives.
  for (const index of [...tablets.keys(), ...tablets.keys()]) {
    await activateTablet(index).sync();
  }

  const [first, ...others] = await Promise.all(tablets.map(readRecords));
  expect(others).toEqual([first, first]);
  expect(first.pendingCount).toBe(0);
  const deletedIds = model.deletions.map(({id}) => id);
  expect(first.markups.map(({id}) => id)).toEqual(
    model.createdIds.filter(id => !deletedIds.includes(id)).sort(),
  );
}

afterEach(() => jest.restoreAllMocks());

test('three tablets converge, keep edits made in flight, and restore nothing deleted', async () => {
  const plainPath = await writeTestBundle();
  const encryptedPath = await writeTestBundle({isEncrypted: true});

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, scenario =>
      runScenario(scenario.isEncrypted ? encryptedPath : plainPath, scenario),
    ),
    {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true},
  );
}, 120000);
