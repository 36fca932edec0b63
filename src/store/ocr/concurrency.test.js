import {NavigationCause} from 'domain/navigationCause';
import {createWholePageRequest, getPageSource} from 'domain/pageImage';
import {sampleOpenRequested} from 'store/bundleImport/slice';
import {
  recognitionCancelled,
  recognitionRequested,
} from 'store/citations/slice';
import {selectExhibitsByLabel} from 'store/matter/selectors';
import {RenderPriority} from 'store/pageCache/imageCache';
import {selectToast, toastCleared} from 'store/toast/slice';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {blockNextCall} from '../../../dev/testing/blockNextCall';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {createTestStore} from '../../../dev/testing/createTestStore';

const SCAN_LABEL = 'R-15';
const WORD = {text: 'zygote', lineIndex: 0, x: 0, y: 0, width: 1, height: 1};

let services;
let tablet;
let connection;

const getExhibit = label => tablet.select(selectExhibitsByLabel).get(label);

function requestRecognition(label) {
  tablet.store.dispatch(toastCleared());
  tablet.store.dispatch(recognitionRequested(getExhibit(label).id));
}

/** Opens page 3 of C-41, and resolves with its image as the Viewer requests it. */
async function openPageImage() {
  const exhibit = getExhibit('C-41');
  const {store} = tablet;
  store.dispatch(
    pageRequested({
      exhibitId: exhibit.id,
      page: 3,
      cause: NavigationCause.GO_TO,
    }),
  );
  await tablet.waitForState(state => selectLocation(state).page === 3);
  const source = getPageSource(
    store.getState().workspace.directory,
    exhibit,
    3,
  );
  return store.pageCache.acquireImage(
    createWholePageRequest(source, 256),
    RenderPriority.VISIBLE,
  ).promise;
}

beforeEach(async () => {
  services = createTestServices({
    textRecognizer: {recognizeWords: async () => [WORD]},
  });
  const {open} = services.database;
  services.database.open = async name => (connection = await open(name));
  tablet = await createTestStore(services);
  tablet.store.dispatch(sampleOpenRequested());
  await tablet.waitForState(selectLocation);
});

afterEach(() => tablet.stop());

describe('a page opens while recognition is blocked', () => {
  test('in the render of the background job', async () => {
    const imageWrite = blockNextCall(services.fileSystem, 'writeBytes');
    services.battery.setLevel(1);
    await imageWrite;

    expect(await openPageImage()).toMatchObject({height: 256});
  });

  test('in the recognizer', async () => {
    const recognition = blockNextCall(
      services.textRecognizer,
      'recognizeWords',
    );
    requestRecognition(SCAN_LABEL);
    await recognition;

    expect(await openPageImage()).toMatchObject({height: 256});
  });

  test('in the write of its result', async () => {
    const recognition = blockNextCall(
      services.textRecognizer,
      'recognizeWords',
    );
    requestRecognition(SCAN_LABEL);
    const resumeRecognition = await recognition;
    const resultWrite = blockNextCall(connection, 'executeBatch');
    resumeRecognition();
    await resultWrite;

    expect(await openPageImage()).toMatchObject({height: 256});
  });
});

test.each([
  ['a scan', SCAN_LABEL],
  ['a typed exhibit', 'R-30'],
])(
  'Recognise citations in %s does not call the Viewer’s reader',
  async (_, label) => {
    const spies = Object.keys(services.pdfReader).map(methodName =>
      jest.spyOn(services.pdfReader, methodName),
    );

    requestRecognition(label);
    await tablet.waitForState(selectToast);

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  },
);

describe('after Recognise citations is cancelled during a page', () => {
  let resumeRecognition;

  beforeEach(async () => {
    const recognition = blockNextCall(
      services.textRecognizer,
      'recognizeWords',
    );
    requestRecognition(SCAN_LABEL);
    resumeRecognition = await recognition;
    tablet.store.dispatch(recognitionCancelled());
  });

  /** Resolves when the new run has done all that it can without the blocked page. */
  async function restartRecognition() {
    requestRecognition(SCAN_LABEL);
    // The fake database and the sagas need no timer or I/O.
    await new Promise(setImmediate);
  }

  test('a new run starts no page until that page ends', async () => {
    const makeDirectory = jest.spyOn(services.fileSystem, 'makeDirectory');

    await restartRecognition();

    expect(makeDirectory).not.toHaveBeenCalled();
  });

  test('runs that are cancelled while they wait recognize nothing', async () => {
    const renderPage = jest.spyOn(services.backgroundPdfReader, 'renderPage');
    await restartRecognition();
    tablet.store.dispatch(recognitionCancelled());
    await restartRecognition();

    resumeRecognition();
    await tablet.waitForState(selectToast);

    expect(renderPage).toHaveBeenCalledTimes(1);
  });
});

test('start-up removes the image of a page during which the app ended', async () => {
  const {fileSystem} = services;
  const recognition = blockNextCall(services.textRecognizer, 'recognizeWords');
  requestRecognition(SCAN_LABEL);
  await recognition;
  const remove = jest.spyOn(fileSystem, 'remove');

  tablet = await tablet.restart();
  await Promise.all(remove.mock.results.map(({value}) => value));

  expect(
    await fileSystem.exists(`${fileSystem.cacheDirectory}/ocrImages`),
  ).toBe(false);
});
