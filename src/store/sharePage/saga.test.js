import {dirname} from 'node:path';
import {decodePDFRawStream, PDFDocument, PDFName} from '@cantoo/pdf-lib';
import {selectCurrentMarkups} from 'store/markup/selectors';
import {matterClosed} from 'store/matter/slice';
import {addStroke, openMarkedPage} from '../../../dev/testing/markups';
import {openDemoMatter} from '../../../dev/testing/openDemoMatter';
import {waitForRemoval} from '../../../dev/testing/waitForRemoval';
import {
  selectSharePage,
  shareCancelled,
  shareConfirmed,
  shareOpened,
  shareScopeChanged,
} from './slice';

let app;

const waitForPreview = () =>
  app.waitForState(state => selectSharePage(state).path);

function openShare() {
  const markups = app.select(selectCurrentMarkups);
  app.dispatch(
    shareOpened({
      exhibit: app.getExhibit('C-41'),
      page: 3,
      rotation: 0,
      markups,
    }),
  );
}

async function confirmShare() {
  await waitForPreview();
  app.dispatch(shareConfirmed());
  await app.waitForState(state => selectSharePage(state).subject === null);
  return app.services.share.sharedFiles.at(-1);
}

async function countFilledPaths({bytes}) {
  const document = await PDFDocument.load(bytes);
  const stream = document.getPage(0).node.Contents().lookup(0);
  const operators = Buffer.from(decodePDFRawStream(stream).decode())
    .toString()
    .split('\n');
  return operators.filter(operator => operator === 'f').length;
}

beforeEach(async () => {
  app = await openDemoMatter();
  await openMarkedPage(app, 'C-41', 3);
  addStroke(app, {visibility: 'team'});
  addStroke(app, {visibility: 'tribunal'});
});

test('shares a PDF named after the page', async () => {
  openShare();

  expect(await confirmShare()).toMatchObject({
    path: expect.stringMatching(/\/Exhibit C-41 p3\.pdf$/),
    mimeType: 'application/pdf',
  });
});

test('shares one page at its true size', async () => {
  openShare();

  const {bytes} = await confirmShare();

  const pdfPages = (await PDFDocument.load(bytes)).getPages();
  expect(pdfPages.map(pdfPage => Math.round(pdfPage.getWidth()))).toEqual([
    595,
  ]);
});

test('shares the page as a 300 dpi image', async () => {
  openShare();

  const {bytes} = await confirmShare();

  const pdfPage = (await PDFDocument.load(bytes)).getPage(0);
  const images = pdfPage.node.Resources().lookup(PDFName.of('XObject'));
  const imageWidths = images
    .keys()
    .map(key => images.lookup(key).dict.get(PDFName.of('Width')).asNumber());
  expect(
    imageWidths.map(width => Math.round((width / pdfPage.getWidth()) * 72)),
  ).toEqual([300]);
});

test('includes the user’s markings as vectors by default', async () => {
  openShare();

  expect(await countFilledPaths(await confirmShare())).toBe(2);
});

test('shares the last choice, made while an earlier one was being prepared', async () => {
  openShare();

  app.dispatch(shareScopeChanged('tribunal'));

  expect(await countFilledPaths(await confirmShare())).toBe(1);
});

test.each([
  ['sharing', shareConfirmed()],
  ['cancelling', shareCancelled()],
  ['closing the matter', matterClosed()],
])('removes the file after %s', async (_, action) => {
  const {fileSystem} = app.services;
  openShare();
  const path = await waitForPreview();

  app.dispatch(action);

  // The recursive removal reaches the share's own directory after the file.
  await waitForRemoval(fileSystem, dirname(dirname(path)));
  expect(
    await fileSystem.listDirectory(`${fileSystem.cacheDirectory}/share`),
  ).toEqual([]);
});

describe('on Android, a shared file', () => {
  const FIVE_MINUTES_MS = 300000;
  let fileSystem;
  let path;

  beforeEach(async () => {
    ({fileSystem} = app.services);
    app.services.device.platform = 'android';
    openShare();
    await waitForPreview();
    jest.spyOn(fileSystem, 'remove');
    jest.useFakeTimers({advanceTimers: true});
    ({path} = await confirmShare());
  });

  afterEach(() => jest.useRealTimers());

  test('stays for the chosen app to read, and is removed after five minutes', async () => {
    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS / 2);
    expect(fileSystem.remove).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS / 2);

    await waitForRemoval(fileSystem, path);
    expect(await fileSystem.exists(path)).toBe(false);
  });

  test('is removed when the matter closes', async () => {
    app.dispatch(matterClosed());

    await waitForRemoval(fileSystem, path);
    expect(await fileSystem.exists(path)).toBe(false);
  });
});

test('removes the file of a terminated app at start-up', async () => {
  openShare();
  const path = await waitForPreview();

  await app.restart();

  await waitForRemoval(app.services.fileSystem, path);
  expect(await app.services.fileSystem.exists(path)).toBe(false);
});

test('can be tried again after a full disk', async () => {
  app.services.fileSystem.failNextWrite();
  openShare();
  await app.waitForState(state => selectSharePage(state).hasFailed);

  app.dispatch(shareScopeChanged('own'));

  expect(await waitForPreview()).toMatch(/\.pdf$/);
});
