import {pressButton} from '../support/buttons';
import {
  convertToWindow,
  drawLine,
  findWord,
  getCenter,
  getMarkupShapes,
  getToolbarButton,
  importRevision,
  openWithTool,
  pressHeaderAction,
  selectTool,
} from '../support/markup';
import {presentPage} from '../support/presenting';
import {expect, test} from '../support/scenes';
import {
  getGoToField,
  openBundle,
  openPage,
  waitForPage,
} from '../support/viewer';

/** Loops like handwriting, with a pressure that rises and falls. */
function createLoops(y) {
  return Array.from({length: 90}, (_, index) => ({
    x: 0.15 + index * 0.005 + 0.025 * Math.cos(index / 2.5),
    y: y + 0.02 * Math.sin(index / 2.5),
    pressure: 0.55 + 0.4 * Math.sin(index / 10),
  }));
}

async function openSampleAt(app, label, pageNumber) {
  await app.openSample();
  await openPage(app.page, label, pageNumber);
}

/** Writes a colleague's markings and note as a sync does. */
async function receiveColleagueWork(app) {
  await app.page.evaluate(async () => {
    const {services, store} = window.preview;
    const database = await services.database.open(
      `${store.getState().workspace.id}.db`,
    );
    await database.executeBatch([
      [
        "INSERT INTO User (id, email) VALUES ('tom', 'tom.lindqvist@example.com')",
        [],
      ],
      [
        "UPDATE Markup SET authorId = 'tom', updatedAt = updatedAt + 1 WHERE kind = 'ink'",
        [],
      ],
      [
        `INSERT INTO ExhibitNote SELECT 'tom' || id, matterId, exhibitId, 'tom', ?, updatedAt, 0 FROM ExhibitNote`,
        [
          'The surveyor’s log gives the same date. Worth putting both side by side.',
        ],
      ],
    ]);
    store.dispatch({type: 'sync/teamChangesReceived'});
  });
}

// A low battery pauses text recognition, whose writes would use up `failNextWrite`.
test.use({appOptions: {batteryLevel: 0.1}});

test('markup', async ({app, page, capture, demoBundles}) => {
  await openWithTool(app, demoBundles.editable, 'Highlighter');
  const words = [await findWord(app, 'port'), await findWord(app, 'envelope')];
  await drawLine(app, words.map(getCenter));
  await app.pen.draw(await convertToWindow(page, createLoops(0.8)));
  await selectTool(page, 'Pen');
  await app.pen.draw(await convertToWindow(page, createLoops(0.7)));
  await capture('markup-drawn');

  await getToolbarButton(page, 'Colour and options').click();
  await capture('markup-options');
  await page.getByRole('button', {name: 'Clear page'}).click();
  await capture('markup-cleared');

  await app.callService('database', 'failNextWrite');
  await drawLine(app);
  await expect(page.getByText('not saved yet')).toBeVisible();
  await capture('markup-unsaved');
});

test('markup with colleagues', async ({app, page, capture}) => {
  await openSampleAt(app, 'C-41', 3);
  await receiveColleagueWork(app);
  await expect(page.getByRole('img', {name: /^Marked by tom/})).toBeVisible();
  await pressHeaderAction(page, 'Note');
  await capture('markup-note-with-colleague');

  await pressButton(page, 'Close');
  await presentPage(app, 'C-12', 4);
  await capture('markup-presenting');
});

test('markup in the Notes tab', async ({app, page, capture}) => {
  await openSampleAt(app, 'C-41', 3);
  await pressButton(page, 'Notes');
  await capture('notes-list');

  await page.getByRole('textbox', {name: 'Filter notes'}).fill('zzz');
  await capture('notes-no-match');
});

test('markup before any work', async ({app, page, capture, demoBundles}) => {
  await openBundle(app, demoBundles.editable);
  await waitForPage(page, 'C-2, page 1');
  await pressButton(page, 'Notes');
  await capture('notes-empty');

  await page.getByRole('button', {name: 'Write a note'}).click();
  await capture('note-empty');

  await app.setDeviceOptions({fontScale: 1.3});
  await app.callService('database', 'failNextWrite');
  await page
    .getByRole('textbox', {name: 'Your note'})
    .fill('Station keeping mattered more than price.');
  await expect(page.getByText('Not saved', {exact: true})).toBeVisible();
  await capture('note-unsaved-large-text');
});

test('markup shared as a PDF', async ({app, page, capture}) => {
  await openSampleAt(app, 'C-12', 4);
  await pressHeaderAction(page, 'Share page as PDF');
  await expect(page.getByTestId('pdf-preview').locator('img')).toBeAttached();
  await capture('share-page');

  await app.callService('fileSystem', 'failNextWrite');
  await page.getByRole('radio', {name: 'None'}).click();
  await expect(page.getByText('The PDF could not be made')).toBeVisible();
  await capture('share-page-failed');
});

test('markup on an earlier version', async ({
  app,
  page,
  capture,
  demoBundles,
}) => {
  await openWithTool(app, demoBundles.editable, 'Highlighter', ['C-43', 1]);
  await drawLine(app, [
    {x: 0.2, y: 0.25},
    {x: 0.7, y: 0.3},
  ]);
  await expect(getMarkupShapes(page, 'highlight')).toHaveCount(1);
  await importRevision(app, demoBundles.editableRevision2);
  await getGoToField(page).waitFor();
  await openPage(page, 'C-43', 1);
  await capture('markup-earlier-banner');

  await page.getByRole('button', {name: 'Review'}).click();
  // Each version has a whole-page image and a sharp image of the marked part.
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(4);
  await capture('markup-earlier-review');
});
