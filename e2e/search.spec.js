import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {presentPage} from './support/presenting';
import {
  failRecognition,
  getHitBoxes,
  getSearchField,
  getSearchPanel,
  getSearchResults,
  OCR_TIMEOUT,
  openSearch,
  searchFor,
  waitForOcr,
} from './support/search';
import {openBundle, openPage, waitForPage} from './support/viewer';

test.describe('with text recognition paused', () => {
  test.use({appOptions: {batteryLevel: 0.1}});

  test('Go to opens a page while the render of a scan does not finish', async ({
    app,
    page,
  }) => {
    await app.openSample();
    await page.evaluate(() => {
      const {battery, fileSystem} = window.preview.services;
      const {writeBytes} = fileSystem;
      return new Promise(resolveBlocked => {
        fileSystem.writeBytes = (path, bytes) =>
          path.includes('/ocrImages/')
            ? new Promise(() => resolveBlocked())
            : writeBytes(path, bytes);
        battery.setLevel(1);
      });
    });

    await openPage(page, 'C-41', 3);

    await expect(
      page.getByTestId('open-page').locator('img').first(),
    ).toBeVisible();
  });

  test('the keyboard shortcut focuses the field', async ({app, page}) => {
    await app.openSample();
    await openPage(page, 'C-41', 1);

    await app.callService('keyCommands', 'pressKey', 'f', {
      hasCommandModifier: true,
    });

    await expect(getSearchField(page)).toBeFocused();
  });

  test('the party filter narrows the results', async ({app, page}) => {
    await app.openSample();
    await searchFor(page, 'thruster');
    await expect(getSearchResults(page).first()).toHaveText(/^C-/);

    await getSearchPanel(page).getByText('R', {exact: true}).click();

    await expect(getSearchResults(page).first()).toHaveText(/^R-/);
  });

  test('scrolling loads the results up to the last document', async ({
    app,
    page,
  }) => {
    await app.openSample();
    await searchFor(page, 'the');
    await getSearchResults(page).first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 2000);
      await expect(
        getSearchResults(page).filter({hasText: 'Memorial'}).first(),
      ).toBeInViewport({timeout: 300});
    }).toPass();
    const {results} = await app.getState('search');
    expect(results.length).toBeGreaterThan(25);
  });

  test('a hit is boxed until the query is cleared', async ({
    app,
    page,
    demoBundles,
  }) => {
    await openBundle(app, demoBundles.editable);
    await searchFor(page, 'accrued');

    await getSearchResults(page).filter({hasText: 'C-48'}).first().click();
    await expect(getHitBoxes(page).first()).toBeVisible();
    await getSearchField(page).fill('');

    await expect(getHitBoxes(page)).toHaveCount(0);
  });

  test('the display shows no hit boxes', async ({app, page}) => {
    await app.openSample();
    const display = await presentPage(app, 'C-41', 3, '16:9');
    await searchFor(page, '"port thruster failed"');

    await getSearchResults(page)
      .filter({hasText: /^C-41page 3/})
      .click();

    await expect(getHitBoxes(page).first()).toBeVisible();
    await expect(getHitBoxes(display)).toHaveCount(0);
  });

  test('Search says why reading is paused', async ({app, page}) => {
    await app.openSample();
    await openSearch(page);

    await expect(getSearchPanel(page)).toContainText(
      'when the battery is at 15% or more',
    );
  });

  test('a page that cannot be read is listed and opens', async ({
    app,
    page,
  }) => {
    await app.openSample();
    await failRecognition(app);
    await openSearch(page);
    await waitForOcr(page);

    await getSearchPanel(page).getByRole('button', {name: 'Show'}).click();
    await page.getByRole('dialog').getByRole('button', {name: /R-15/}).click();

    await waitForPage(page, 'R-15, page 1');
  });
});

test('recognized text that is cleared in Settings is not searched until it is read again', async ({
  app,
  page,
  demoBundles,
}) => {
  test.setTimeout(3 * OCR_TIMEOUT);
  await openBundle(app, demoBundles.editable);
  await searchFor(page, 'overdraft');
  await waitForOcr(page);
  const scanResult = getSearchResults(page).filter({
    hasText: /^R-15page 1Scan/,
  });
  await expect(scanResult).toBeVisible();

  await pressButton(page, 'Matters');
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Clear recognised text'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Clear'}).click();
  await page.getByRole('button', {name: 'Read scans again'}).waitFor();
  await pressButton(page, 'Matters');
  await page
    .getByRole('button', {name: /Skarvik Bank/})
    .first()
    .click();
  await searchFor(page, 'overdraft');
  await expect(getSearchPanel(page)).toContainText(/\d+ results?/);
  await expect(scanResult).toBeHidden();

  await getSearchPanel(page)
    .getByRole('button', {name: 'Read', exact: true})
    .click();
  await expect(scanResult).toBeVisible({timeout: OCR_TIMEOUT});
});
