import {
  listPageLinks,
  saveRecognizedLinks,
} from 'database/citationLinkRepository';
import {NavigationCause} from 'domain/navigationCause';
import {ErrorCode, ServiceError} from 'services/errorCodes';
import {sampleOpenRequested} from 'store/bundleImport/slice';
import {selectExhibits} from 'store/matter/selectors';
import {matterClosed} from 'store/matter/slice';
import {selectToast, toastCleared} from 'store/toast/slice';
import {selectLocation} from 'store/viewer/selectors';
import {pageRequested} from 'store/viewer/slice';
import {createTestStore} from '../../../dev/testing/createTestStore';
import {
  selectCitingPages,
  selectPageLinks,
  selectRecognition,
} from './selectors';
import {
  citationCopyRequested,
  recognitionCancelled,
  recognitionRequested,
} from './slice';

const MEMORIAL = 'Claimant’s Memorial';

async function openSample() {
  const app = await createTestStore();
  app.store.dispatch(sampleOpenRequested());
  await app.waitForState(selectLocation);
  return app;
}

const findDocument = (app, name) =>
  app
    .select(selectExhibits)
    .find(({label, title}) => (label ?? title) === name);

/** Opens the first page of a document, and resolves with its links as "C-41 p3". */
async function listLinks(app, name) {
  const exhibit = findDocument(app, name);
  const previous = app.store.getState().citations.loaded;
  app.store.dispatch(
    pageRequested({
      exhibitId: exhibit.id,
      page: 1,
      cause: NavigationCause.GO_TO,
    }),
  );
  await app.waitForState(state => state.citations.loaded !== previous);
  return app
    .select(selectPageLinks, exhibit, 1)
    .map(({label, targetPage}) => `${label} p${targetPage}`);
}

function startRecognition(app, name) {
  app.store.dispatch(toastCleared());
  app.store.dispatch(recognitionRequested(findDocument(app, name).id));
}

async function recognize(app, name) {
  startRecognition(app, name);
  return (await app.waitForState(selectToast)).message;
}

describe('Recognise citations', () => {
  const R30_LINKS = [
    'R-15 p1',
    'R-22 p1',
    'C-41 p3',
    'C-44 p3',
    'C-39 p1',
    'R-7 p2',
  ];

  test('links a typed exhibit and reports the count', async () => {
    const app = await openSample();
    expect(await recognize(app, 'R-30')).toBe('6 citations linked in R-30.');
    expect(await listLinks(app, 'R-30')).toEqual(R30_LINKS);
  });

  test('does not repeat its own links when it runs again', async () => {
    const app = await openSample();
    await recognize(app, 'R-30');
    await recognize(app, 'R-30');
    expect(await listLinks(app, 'R-30')).toEqual(R30_LINKS);
  });

  test('does not repeat the links of the bundle', async () => {
    const app = await openSample();
    const expected = await listLinks(app, MEMORIAL);
    expect(await recognize(app, MEMORIAL)).toMatch(/^25 citations/);
    expect(await listLinks(app, MEMORIAL)).toEqual(expected);
  });

  test('keeps its links after a restart', async () => {
    const firstRun = await openSample();
    await recognize(firstRun, 'R-30');
    const app = await firstRun.restart();
    await app.waitForState(state => state.citations.loaded);
    expect(await listLinks(app, 'R-30')).toEqual(R30_LINKS);
  });

  test('follows PDF links to the files of other exhibits', async () => {
    const app = await openSample();
    const rect = {x: 0.1, y: 0.97, width: 0.2, height: 0.02};
    jest
      .spyOn(app.services.backgroundPdfReader, 'getPageLinks')
      .mockResolvedValue([
        {rect, uri: '../Exhibits/R-007%20Notice.pdf#page=2'},
        {rect, uri: '../Exhibits/C-41.pdf'},
      ]);
    await recognize(app, 'C-41');
    expect(await listLinks(app, 'C-41')).toEqual(['R-7 p2']);
  });

  test('says when it finds none', async () => {
    expect(await recognize(await openSample(), 'C-41')).toBe(
      'No citations found in C-41.',
    );
  });

  test('continues after a page that cannot be read', async () => {
    const app = await openSample();
    jest
      .spyOn(app.services.backgroundPdfReader, 'getPageLinks')
      .mockRejectedValueOnce(
        new ServiceError(ErrorCode.UNREADABLE_PDF, 'page 1'),
      );
    expect(await recognize(app, MEMORIAL)).toMatch(
      /citations linked.* 1 page could not be read\.$/,
    );
  });

  test('counts a scanned page whose text recognition fails', async () => {
    const app = await openSample();
    jest
      .spyOn(app.services.textRecognizer, 'recognizeWords')
      .mockRejectedValue(new Error('recognition failed'));
    expect(await recognize(app, 'R-15')).toBe(
      'No citations found in R-15. 1 page could not be read.',
    );
  });

  test('shows a failed save', async () => {
    const app = await openSample();
    app.services.database.setWriteError(ErrorCode.DISK_FULL);
    expect(await recognize(app, 'R-30')).toMatch(
      'The citations could not be saved.',
    );
    expect(app.select(selectRecognition)).toBeNull();
  });

  test('stops when it is cancelled', async () => {
    const app = await openSample();
    startRecognition(app, 'R-30');
    app.store.dispatch(recognitionCancelled());
    expect(app.select(selectRecognition)).toBeNull();
    expect(await listLinks(app, 'R-30')).toEqual([]);
  });

  test('can start again after the matter closed during a run', async () => {
    const app = await openSample();
    startRecognition(app, MEMORIAL);
    app.store.dispatch(matterClosed());
    app.store.dispatch(sampleOpenRequested());
    await app.waitForState(selectLocation);
    expect(await recognize(app, 'R-30')).toBe('6 citations linked in R-30.');
  });

  test('stores nothing for a document that was replaced meanwhile', async () => {
    const app = await openSample();
    const database = await app.openDatabase();
    const source = {...findDocument(app, 'R-30'), documentSha256: 'replaced'};
    const rects = [{x: 0, y: 0, width: 0.1, height: 0.1}];
    await saveRecognizedLinks(database, source, 1, [
      {rects, label: 'C-41', targetPage: 1},
    ]);
    expect(await listPageLinks(database, source.id, 1)).toEqual([]);
  });
});

test('Cited in lists briefs first, then recognized exhibits', async () => {
  const app = await openSample();
  await recognize(app, 'R-30');
  await listLinks(app, 'C-41');
  const citingPages = app.select(
    selectCitingPages,
    findDocument(app, 'C-41').id,
  );
  expect(citingPages[0].sourceDocId).toBe(findDocument(app, MEMORIAL).id);
  expect(citingPages.at(-1)).toEqual({
    sourceDocId: findDocument(app, 'R-30').id,
    page: 1,
    targetPages: [3],
  });
});

test('the links of one page are not offered for the next', async () => {
  const app = await openSample();
  await listLinks(app, MEMORIAL);
  expect(app.select(selectPageLinks, findDocument(app, MEMORIAL), 2)).toEqual(
    [],
  );
});

test('a failed copy is shown', async () => {
  const app = await openSample();
  jest
    .spyOn(app.services.clipboard, 'copyRichText')
    .mockRejectedValue(new Error('clipboard unavailable'));
  app.store.dispatch(citationCopyRequested());
  expect((await app.waitForState(selectToast)).message).toMatch(
    'The citation could not be copied.',
  );
});
