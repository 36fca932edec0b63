import {pressButton} from '../support/buttons';
import {expect, test} from '../support/scenes';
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
} from '../support/search';
import {openBundle} from '../support/viewer';

test.use({appOptions: {batteryLevel: 0.1}});

test('search', async ({app, page, capture}) => {
  test.setTimeout(2 * OCR_TIMEOUT);
  await app.openSample();
  await openSearch(page);
  await capture('search-empty');

  await getSearchField(page).fill('knocking');
  await page.getByText('No results').waitFor();
  await capture('search-no-results');

  await app.callService('battery', 'setLevel', 1);
  await getSearchResults(page).first().waitFor({timeout: OCR_TIMEOUT});
  await getSearchField(page).fill('thruster');
  await capture('search-results');

  await getSearchField(page).fill('port knocking');
  await getSearchResults(page)
    .filter({hasText: /^C-42page 1/})
    .click();
  await expect(getHitBoxes(page).first()).toBeVisible();
  await capture('search-hits');
});

test('search with unreadable pages and large text', async ({
  app,
  page,
  capture,
}) => {
  await app.setDeviceOptions({fontScale: 1.3});
  await app.openSample();
  await failRecognition(app);
  await searchFor(page, 'sea trial');
  await waitForOcr(page);
  await capture('search-failed-pages-large-text');

  await getSearchPanel(page).getByRole('button', {name: 'Show'}).click();
  await capture('search-failed-page-list');
});

test('clearing recognized text', async ({app, page, capture, demoBundles}) => {
  await openBundle(app, demoBundles.editable);
  await app.callService('battery', 'setLevel', 1);
  await pressButton(page, 'Matters');
  await page.getByRole('button', {name: 'Settings'}).click();
  await page
    .getByRole('button', {name: 'Clear recognised text'})
    .click({timeout: OCR_TIMEOUT});
  await capture('settings-clear-recognized-text');

  await page.getByRole('dialog').getByRole('button', {name: 'Clear'}).click();
  await page
    .getByRole('button', {name: 'Read scans again'})
    .scrollIntoViewIfNeeded();
  await capture('settings-recognized-text-cleared');
});
