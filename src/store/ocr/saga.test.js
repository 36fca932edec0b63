import {NavigationCause} from 'domain/navigationCause';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {
  recognitionCancelled,
  recognitionRequested,
} from 'store/citations/slice';
import {tabOpened} from 'store/layout/slice';
import {matterOpenRequested} from 'store/matter/slice';
import {queryChanged, selectSearch} from 'store/search/slice';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {importFile} from '../../../dev/testing/importFile';
import {isInSearchIndex} from '../../../dev/testing/searchIndex';
import {createSignedInStore} from '../../../dev/testing/signIn';
import {
  getTestExhibitId,
  MATTER_ID,
  writeTestBundle,
} from '../../../dev/testing/testBundles';
import {
  ocrClearRequested,
  ocrRequeueRequested,
  selectFailedOcrPages,
  selectOcrCounts,
  selectOcrPauseReason,
} from './slice';

// '' is a scanned page. The pages of C-1 and R-1 have distinct numbers, which identify them.
const EXHIBITS = {'C-1': ['', 'typed'], 'R-1': ['typed', '', '']};
const WORD = {text: 'zygote', lineIndex: 0, x: 0, y: 0, width: 1, height: 1};

let tablet;
let recognizeWords;
let renderedPages;

/** The recognizer is a mock, and a rendered page is an empty file. */
function createServices() {
  recognizeWords = jest.fn(async () => [WORD]);
  renderedPages = [];
  const services = createTestServices({textRecognizer: {recognizeWords}});
  Object.assign(services.backgroundPdfReader, {
    getPageSize: async () => ({width: 600, height: 800}),
    getPageWords: async () => [],
    async renderPage({page, outputPath}) {
      renderedPages.push(page);
      await services.fileSystem.writeBytes(outputPath, new Uint8Array());
      return {uri: outputPath};
    },
  });
  return services;
}

const waitForCount = (pageState, count) =>
  tablet.waitForState(
    state => selectOcrCounts(state, MATTER_ID)[pageState] === count,
  );
const waitForPause = reason =>
  tablet.waitForState(state => selectOcrPauseReason(state) === reason);

/** A restart makes the job read the battery level without waiting for its next poll. */
async function restartWithBattery(level = 0.15) {
  tablet.services.battery.setLevel(level);
  tablet = await tablet.restart();
}

async function openMatter() {
  tablet.store.dispatch(matterOpenRequested({matterId: MATTER_ID}));
  await tablet.waitForState(selectLocation);
}

async function countResults(query) {
  await openMatter();
  tablet.store.dispatch(tabOpened('search'));
  tablet.store.dispatch(queryChanged(query));
  await tablet.waitForState(state => selectSearch(state).status === 'ready');
  return tablet.select(selectSearch).totalCount;
}

async function listOcrStates() {
  const database = await tablet.openDatabase();
  const rows = await database.query(
    "SELECT ocrState FROM Exhibit WHERE kind = 'exhibit' ORDER BY position",
  );
  return rows.map(row => row.ocrState);
}

/** Makes the next recognition hang, and resolves, once it has started, with the function that ends it. */
function blockNextRecognition() {
  return new Promise(resolveStart =>
    recognizeWords.mockImplementationOnce(
      () => new Promise(resolve => resolveStart(() => resolve([WORD]))),
    ),
  );
}

beforeEach(async () => {
  tablet = await createSignedInStore(createServices());
  await importFile(tablet, await writeTestBundle({exhibits: EXHIBITS}));
  await waitForPause('battery');
});

afterEach(() => tablet.stop());

test('recognizes the scans of a matter that is not open', async () => {
  await restartWithBattery();
  await waitForCount('done', 3);

  expect(await countResults('zygote')).toBe(3);
  expect(await listOcrStates()).toEqual(['done', 'done']);
});

test('pauses under 15% battery', async () => {
  await restartWithBattery(0.149);
  await waitForPause('battery');

  expect(recognizeWords).not.toHaveBeenCalled();
});

test('starts at the open page, and updates the results on screen', async () => {
  expect(await countResults('zygote')).toBe(0);
  tablet.store.dispatch(
    pageRequested({
      exhibitId: getTestExhibitId('R-1'),
      page: 3,
      cause: NavigationCause.GO_TO,
    }),
  );

  tablet.services.battery.setLevel(1);
  await tablet.waitForState(state => selectSearch(state).totalCount === 3);

  expect(renderedPages).toEqual([3, 2, 1]);
});

test('runs one page at a time, and marks its exhibit as running', async () => {
  const recognitionStart = blockNextRecognition();
  await restartWithBattery();
  await recognitionStart;

  expect(await listOcrStates()).toEqual(['running', 'pending']);
  expect(renderedPages).toEqual([1]);
});

test('resumes after a restart without repeating a finished page', async () => {
  recognizeWords.mockResolvedValueOnce([WORD]);
  const recognitionStart = blockNextRecognition();
  await restartWithBattery();
  await recognitionStart;

  await restartWithBattery();
  await waitForCount('done', 3);

  expect(renderedPages).toEqual([1, 2, 2, 3]);
});

test('gives up on a page during which the app ended three times', async () => {
  for (let startCount = 0; startCount < 3; startCount++) {
    const recognitionStart = blockNextRecognition();
    await restartWithBattery();
    await recognitionStart;
  }

  await restartWithBattery();
  await waitForCount('done', 2);

  expect(await listOcrStates()).toEqual(['failed', 'done']);
});

test('recognizes a page after the user cancelled it three times', async () => {
  const request = recognitionRequested(getTestExhibitId('C-1'));
  await openMatter();
  for (let cancelCount = 0; cancelCount < 3; cancelCount++) {
    const recognitionStart = blockNextRecognition();
    tablet.store.dispatch(request);
    const finishRecognition = await recognitionStart;
    tablet.store.dispatch(recognitionCancelled());
    finishRecognition();
  }

  tablet.store.dispatch(request);
  await tablet.waitForState(
    state => selectOcrCounts(state, MATTER_ID).pending === 2,
  );

  expect(await listOcrStates()).toEqual(['done', 'pending']);
});

test('retries a failed page once', async () => {
  recognizeWords.mockRejectedValueOnce(new Error('recognition failed'));
  await restartWithBattery();
  await waitForCount('done', 3);

  expect(renderedPages).toEqual([1, 1, 2, 3]);
});

test('pauses on a full disk without failing the page', async () => {
  recognizeWords.mockRejectedValue(
    new ServiceError(ErrorCode.DISK_FULL, 'no space'),
  );
  await restartWithBattery();
  await waitForPause('diskFull');

  expect(await listOcrStates()).toEqual(['pending', 'pending']);
});

test('discards the result for a document that a revision replaced meanwhile', async () => {
  const recognitionStart = blockNextRecognition();
  await restartWithBattery();
  const finishRecognition = await recognitionStart;
  const exhibits = {...EXHIBITS, 'C-1': ['corrected']};
  await importFile(tablet, await writeTestBundle({exhibits, revision: 2}));

  finishRecognition();
  await waitForCount('done', 2);

  expect(await countResults('zygote')).toBe(2);
});

describe('a page that fails twice', () => {
  beforeEach(async () => {
    const error = new Error('recognition failed');
    recognizeWords.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await restartWithBattery();
    await waitForCount('done', 2);
  });

  test('is listed', async () => {
    await openMatter();

    expect(tablet.select(selectFailedOcrPages)).toMatchObject([
      {exhibitId: getTestExhibitId('C-1'), page: 1},
    ]);
  });

  test('leaves the other pages searchable', async () => {
    expect(await countResults('zygote')).toBe(2);
  });

  test('is recognized when the user tries again', async () => {
    tablet.store.dispatch(ocrRequeueRequested(MATTER_ID));
    await waitForCount('done', 3);

    expect(await listOcrStates()).toEqual(['done', 'done']);
  });
});

describe('clearing recognized text', () => {
  beforeEach(async () => {
    await restartWithBattery();
    await waitForCount('done', 3);
    tablet.store.dispatch(ocrClearRequested(MATTER_ID));
    await waitForCount('cleared', 3);
  });

  test('removes its words from the index', async () => {
    expect(await isInSearchIndex(await tablet.openDatabase(), 'zygote')).toBe(
      false,
    );
  });

  test('keeps the typed pages searchable', async () => {
    expect(await countResults('typed')).toBe(2);
  });

  test('lasts over a restart', async () => {
    await restartWithBattery();
    await waitForCount('cleared', 3);

    expect(await countResults('zygote')).toBe(0);
    expect(recognizeWords).toHaveBeenCalledTimes(3);
  });

  test('ends when the user has the scans read again', async () => {
    tablet.store.dispatch(ocrRequeueRequested(MATTER_ID));
    await waitForCount('done', 3);

    expect(await countResults('zygote')).toBe(3);
  });
});
