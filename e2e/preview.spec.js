import {PDFDocument} from '@cantoo/pdf-lib';
import {expect, test} from './support/fixtures';

const PDF_PATH = '/data/letter.pdf';
const IMAGE_SIZE = {width: 1200, height: 600};

async function storeLetter(app) {
  const pdf = await PDFDocument.create();
  pdf.addPage([400, 200]).drawText('Notice of termination', {x: 40, y: 100});
  await app.callService('fileSystem', 'writeBytes', PDF_PATH, await pdf.save());
}

const executeBatch = (page, statements) =>
  page.evaluate(async batch => {
    const database = await window.preview.services.database.open('test.db');
    await database.executeBatch(batch);
  }, statements);

const readNotes = page =>
  page.evaluate(async () => {
    const database = await window.preview.services.database.open('test.db');
    return database.query('SELECT length(text) AS length FROM Note');
  });

test.describe('preview', () => {
  test('keeps a write that was still pending at a reload', async ({
    app,
    page,
  }) => {
    await executeBatch(page, [['CREATE TABLE Note (text)']]);
    await Promise.all([
      page.waitForEvent('load'),
      page.evaluate(async () => {
        const database = await window.preview.services.database.open('test.db');
        database.executeBatch([['INSERT INTO Note VALUES (?)', ['last']]]);
        window.location.reload();
      }),
    ]);
    await app.reload();

    expect(await readNotes(page)).toEqual([{length: 4}]);
  });

  test('keeps the writes before and after a snapshot', async ({app, page}) => {
    await executeBatch(page, [
      ['CREATE TABLE Note (text)'],
      ['INSERT INTO Note VALUES (?)', ['x'.repeat(600000)]],
    ]);
    await app.reload();
    await executeBatch(page, [['INSERT INTO Note VALUES (?)', ['x']]]);
    await app.reload();

    expect(await readNotes(page)).toEqual([{length: 600000}, {length: 1}]);
  });

  test('keeps a moved directory across a reload', async ({app}) => {
    await app.callService('fileSystem', 'makeDirectory', '/data/staging');
    await app.callService(
      'fileSystem',
      'writeBytes',
      '/data/staging/a',
      new TextEncoder().encode('text'),
    );
    await app.callService('fileSystem', 'move', '/data/staging', '/data/final');
    await app.reload();

    expect(
      await app.callService('fileSystem', 'readText', '/data/final/a'),
    ).toBe('text');
  });

  test('recognizes the words of a rendered page', async ({app}) => {
    await storeLetter(app);
    await app.callService('pdfReader', 'renderPage', {
      ...IMAGE_SIZE,
      path: PDF_PATH,
      page: 1,
      region: {x: 0, y: 0, width: 1, height: 1},
      outputPath: '/cache/page.jpg',
    });

    const words = await app.callService(
      'textRecognizer',
      'recognizeWords',
      '/cache/page.jpg',
      IMAGE_SIZE,
    );

    expect(words.map(({text}) => text)).toEqual([
      'Notice',
      'of',
      'termination',
    ]);
  });

  test('keeps the display connected across a reload', async ({app, page}) => {
    const displayPage = await app.connectDisplay('4:3');
    await app.reload();
    await page.waitForFunction(() => window.preview.display.isConnected());

    expect(displayPage.viewportSize()).toEqual({width: 1024, height: 768});
  });

  test('reports a disconnection when the display window closes', async ({
    app,
    page,
  }) => {
    const displayPage = await app.connectDisplay();
    await displayPage.close({runBeforeUnload: true});

    await expect
      .poll(() => page.evaluate(() => window.preview.display.isConnected()))
      .toBe(false);
  });

  test('scales text by fontScale', async ({app, page}) => {
    await app.setDeviceOptions({fontScale: 1.5});
    await app.dispatch({type: 'toast/toastShown', payload: {message: 'Saved'}});

    await expect(page.getByText('Saved')).toHaveCSS('font-size', '21px');
  });

  test('records the components that render', async ({app}) => {
    const names = await app.recordRenders(() =>
      app.dispatch({type: 'toast/toastShown', payload: {message: 'Saved'}}),
    );

    expect(names).toContain('ToastHost');
  });
});
