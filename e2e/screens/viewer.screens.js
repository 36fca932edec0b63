import {pressButton} from '../support/buttons';
import {getPointIn} from '../support/input';
import {expect, test} from '../support/scenes';
import {
  chooseViewerAction,
  getGoToField,
  openBundle,
  openPage,
  submitGoTo,
  waitForPage,
} from '../support/viewer';
import {
  createNumberedDocument,
  writeNumberedBundle,
} from '../support/viewerBundles';

const LONG_TITLE =
  'Second supplemental report of the independent marine surveyor on the port azimuth thruster, with appendices';

/** Makes the first jump, which closes the panel where it overlays the Viewer. */
async function openFirstRow(page) {
  await page.getByTestId('exhibit-list').getByRole('button').first().click();
}

test('viewer', async ({app, page, capture}) => {
  await app.openSample();
  await expect(page.getByTestId('open-page')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await capture('exhibits');

  await page.getByLabel('Filter by number or title').fill('zeppelin');
  await capture('exhibits-no-match');
  await page.getByRole('button', {name: 'Clear filter'}).click();
  await openFirstRow(page);

  await openPage(page, 'C-41', 3);
  await capture('viewer');

  // Only a Viewer that is wider than the whole page offers it.
  if (await page.getByRole('button', {name: 'Fit width'}).isVisible()) {
    await pressButton(page, 'Fit width');
    await capture('viewer-fit-width');
    await pressButton(page, 'Fit page');
  }

  await getGoToField(page).fill('C-4');
  await capture('go-to-suggestions');
  await submitGoTo(page, 'C-99');
  await capture('go-to-missing');
  await getGoToField(page).press('Escape');

  const point = await getPointIn(page.getByTestId('page-sheet'), 0.5, 0.3);
  await app.touch.pinch(point, 80, 240);
  await waitForPage(page, 'C-41, page 3');
  await capture('viewer-zoomed');

  await openPage(page, 'R-4', 2);
  await chooseViewerAction(page, 'Rotate page');
  await page.getByRole('button', {name: 'More actions'}).click();
  await capture('viewer-rotated-menu');
});

test('viewer with long titles, large text and an unreadable page', async ({
  app,
  page,
  capture,
}) => {
  await app.setDeviceOptions({fontScale: 1.3});
  const documents = [
    await createNumberedDocument(120),
    await createNumberedDocument(2, Buffer.from('%PDF-1.7 truncated')),
  ];
  const outputPath = test.info().outputPath('matter.adduce');
  await openBundle(
    app,
    await writeNumberedBundle(outputPath, documents, LONG_TITLE),
  );
  await openFirstRow(page);

  await openPage(page, 'C-1', 104);
  await capture('viewer-large-text');

  await submitGoTo(page, 'C-2');
  await expect(page.getByText('This page could not be shown')).toBeVisible();
  await capture('viewer-page-failed');
});
