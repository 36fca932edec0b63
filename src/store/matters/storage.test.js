import {isDeepStrictEqual} from 'node:util';
import {countLocalWork} from 'database/matterRepository';
import {addDocuments} from 'store/lateDocuments/operations';
import {
  createDeterministicServices,
  createTestWorkspace,
} from '../../../dev/testing/createTestWorkspace';
import {runWithFault} from '../../../dev/testing/injectFault';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
  writeTestFile,
} from '../../../dev/testing/testBundles';
import {deleteMatter, recoverStorage} from './storage';

const OTHER_MATTER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

const bundles = {};
beforeAll(async () => {
  bundles.other = await writeTestBundle({matterId: OTHER_MATTER_ID});
  bundles.plain = await writeTestBundle();
  bundles.encrypted = await writeTestBundle({isEncrypted: true});
  bundles.second = await writeTestBundle({
    revision: 2,
    exhibits: {'C-1': ['new contract'], 'C-2': ['new letter'], 'C-3': ['memo']},
  });
});

async function importWithWork(tablet, path) {
  await tablet.importFile(path);
  await tablet.addMarking('C-2');
  await tablet.addNote('C-1');
  await tablet.addStop('C-2');
}

const SCENARIOS = {
  'a plain import': {
    prepare: tablet => tablet.importFile(bundles.other),
    run: (tablet, context) => tablet.importFile(bundles.plain, {}, context),
  },
  'an encrypted import': {
    prepare: () => {},
    run: (tablet, context) => tablet.importFile(bundles.encrypted, {}, context),
  },
  'a new revision': {
    prepare: tablet => importWithWork(tablet, bundles.plain),
    run: (tablet, context) => tablet.importFile(bundles.second, {}, context),
  },
  'a late document': {
    async prepare(tablet) {
      tablet.services.pdfReader.getPageWords = async () => [];
      await tablet.importFile(bundles.plain);
    },
    run: (tablet, context) =>
      addDocuments(context, MATTER_ID, [
        {
          id: getTestExhibitId('C-9'),
          label: 'C-9',
          title: 'Late letter',
          date: null,
          pageCount: 1,
          sha256: 'late',
          path: writeTestFile('%PDF-1.7 late'),
        },
      ]),
  },
  'a deletion': {
    prepare: tablet => importWithWork(tablet, bundles.encrypted),
    run: (tablet, context) => deleteMatter(context, MATTER_ID),
  },
};

describe.each(Object.entries(SCENARIOS))('%s', (_, {prepare, run}) => {
  async function prepareTablet() {
    const tablet = await createTestWorkspace(createDeterministicServices());
    await prepare(tablet);
    return tablet;
  }

  function runScenario(tablet, faultOptions) {
    tablet.services.resetIds();
    return runWithFault(tablet.context, faultOptions, context =>
      run(tablet, context),
    );
  }

  test.each(['error', 'fullDisk', 'termination'])(
    'leaves the old or the new state after a fault (%s) at any step and a restart',
    async fault => {
      let tablet = await prepareTablet();
      const oldState = await tablet.readState();
      const {callCount} = await runScenario(tablet, {});
      const newState = await tablet.readState();
      const statesByOutcome = {
        rejected: [oldState],
        resolved: [newState],
        terminated: [oldState, newState],
      };
      const reachedStates = new Set();

      let isOldState = false;
      for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
        tablet = isOldState ? tablet : await prepareTablet();
        const {outcome} = await runScenario(tablet, {fault, faultIndex});
        await recoverStorage(tablet.context);

        const state = await tablet.readState();
        expect(statesByOutcome[outcome]).toContainEqual(state);
        isOldState = isDeepStrictEqual(state, oldState);
        reachedStates.add(isOldState ? 'old' : 'new');
      }
      expect([...reachedStates]).toEqual(['old', 'new']);
    },
  );
});

describe('start-up', () => {
  let tablet;
  beforeEach(async () => {
    tablet = await createTestWorkspace();
    await tablet.importFile(bundles.plain);
  });

  test('removes no document after a database error', async () => {
    const {fileSystem} = tablet.services;
    await fileSystem.makeDirectory(
      `${tablet.workspace.directory}/staging/matters/${MATTER_ID}`,
    );
    const {files} = await tablet.readState();
    jest.spyOn(tablet.database, 'query').mockRejectedValueOnce(new Error());

    await expect(recoverStorage(tablet.context)).rejects.toThrow();
    expect((await tablet.readState()).files).toEqual(files);
  });

  test('keeps the files of a matter that no operation was changing, even without its rows', async () => {
    const {files} = await tablet.readState();
    await tablet.database.executeBatch([['DELETE FROM Matter', []]]);
    await tablet.services.fileSystem.makeDirectory(
      `${tablet.workspace.directory}/staging`,
    );

    await recoverStorage(tablet.context);

    expect((await tablet.readState()).files).toEqual(files);
  });
});

describe('deleting a matter', () => {
  test('removes its rows, files and key, and nothing of another matter', async () => {
    const tablet = await createTestWorkspace();
    await tablet.importFile(bundles.other);
    const initialState = await tablet.readState();
    await importWithWork(tablet, bundles.encrypted);

    await deleteMatter(tablet.context, MATTER_ID);

    expect(await tablet.readState()).toEqual(initialState);
  });

  test('counts as local only the work that the server lacks', async () => {
    const tablet = await createTestWorkspace();
    await importWithWork(tablet, bundles.plain);
    await tablet.addMarking('C-1', {isPendingSync: 0});
    await tablet.addMarking('C-1', {deleted: 1});

    expect(await countLocalWork(tablet.database, MATTER_ID)).toEqual({
      markingCount: 1,
      noteCount: 1,
      stopCount: 1,
      clockRunCount: 0,
      addedDocumentCount: 0,
    });
  });
});
