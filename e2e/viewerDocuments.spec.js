import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {addDocuments, createPdfUpload} from './support/matters';
import {addStops} from './support/presenting';
import {getPageBox, openBundle, openPage, submitGoTo} from './support/viewer';
import {
  createNumberedDocument,
  writeNumberedBundle,
} from './support/viewerBundles';

const LARGE_COUNT = 2000;
const MAX_MOUNTED_COUNT = 50;

async function openDocuments(app, documents) {
  const outputPath = test.info().outputPath('matter.adduce');
  await openBundle(app, await writeNumberedBundle(outputPath, documents));
}

test('a list of 2,000 exhibits mounts only the rows near the open one', async ({
  app,
  page,
}) => {
  await openDocuments(
    app,
    Array(LARGE_COUNT).fill(await createNumberedDocument(1)),
  );
  const rows = page.getByTestId('exhibit-list').getByRole('button');

  await openPage(page, 'C-1500', 1);

  await expect(rows.filter({hasText: 'Letter 1500'})).toBeInViewport();
  expect(await rows.count()).toBeLessThan(MAX_MOUNTED_COUNT);
});

test('a strip of 2,000 pages mounts only the thumbnails near the open one', async ({
  app,
  page,
}) => {
  await openDocuments(app, [await createNumberedDocument(LARGE_COUNT)]);
  const strip = page.getByRole('navigation', {name: 'Pages'});

  await openPage(page, 'C-1', 1500);

  await expect(strip.getByRole('button', {name: 'Page 1500'})).toBeInViewport();
  expect(await strip.getByRole('button').count()).toBeLessThan(
    MAX_MOUNTED_COUNT,
  );
});

test('each page of a mixed-size exhibit has its own proportions', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);
  const aspectRatios = [];

  for (const pageNumber of [1, 2, 3]) {
    await openPage(page, 'C-47', pageNumber);
    const {width, height} = await getPageBox(page);
    aspectRatios.push(width / height);
  }

  expect(aspectRatios).toEqual(
    [595 / 842, 842 / 595, 612 / 792].map(ratio => expect.closeTo(ratio, 2)),
  );
});

test('an unreadable exhibit says so, and the others still open', async ({
  app,
  page,
}) => {
  await openDocuments(app, [
    await createNumberedDocument(1),
    await createNumberedDocument(1, Buffer.from('%PDF-1.7 truncated')),
  ]);

  await submitGoTo(page, 'C-2');
  await page.getByRole('button', {name: 'Try again'}).click();

  await expect(page.getByText('This page could not be shown')).toBeVisible();
  await openPage(page, 'C-1', 1);
});

test.describe('a matter with no exhibits', () => {
  test.beforeEach(async ({app, page}) => {
    await app.signIn();
    await app.openFile(
      await writeNumberedBundle(test.info().outputPath('matter.adduce'), []),
    );
    await pressButton(page, 'Open matter');
    await page.getByText('No exhibits yet').waitFor();
  });

  test('has a working clock', async ({page}) => {
    await pressButton(page, 'Clock');
    await pressButton(page, 'Start Claimant');

    await expect(page.getByRole('group', {name: 'Claimant'})).toContainText(
      'Running',
    );
  });

  test('opens the first document added, and labels it', async ({app, page}) => {
    await addDocuments(app, [await createPdfUpload('C-50 Site report.pdf')]);
    await pressButton(page, 'Add document');

    await expect(page.getByTestId('viewer-heading')).toContainText(
      'Added on this tablet',
    );
  });
});

test('a withdrawn exhibit is labelled on its stop and in the Viewer', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);
  await addStops(page, [['R-9', 1]]);

  await app.openFile(demoBundles.editableRevision2);
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', {name: /^Stop 1:/})).toContainText(
    'Withdrawn',
  );
  await expect(page.getByTestId('viewer-heading')).toContainText('Withdrawn');
});
