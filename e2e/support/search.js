import {expect} from '@playwright/test';
import {pressButton} from './buttons';

// tesseract.js loads its model and reads each scan of a demo matter within this time.
export const OCR_TIMEOUT = 90_000;

export const getSearchPanel = page =>
  page.getByRole('region', {name: 'Search'});
export const getSearchField = page =>
  page.getByRole('textbox', {name: 'Search this matter'});
export const getSearchResults = page =>
  page.getByTestId('search-results').getByRole('button');
export const getHitBoxes = page =>
  page.getByTestId('search-hits').locator('rect');

export async function openSearch(page) {
  await pressButton(page, 'Search');
  await getSearchField(page).waitFor();
}

export async function searchFor(page, query) {
  await openSearch(page);
  await getSearchField(page).fill(query);
}

/** Waits until the open Search panel shows no more progress of text recognition. */
export async function waitForOcr(page) {
  await expect(getSearchPanel(page).getByRole('progressbar')).toBeHidden({
    timeout: OCR_TIMEOUT,
  });
}

/** Makes every recognition fail, and raises the battery level so that a paused job continues. */
export async function failRecognition(app) {
  await app.page.evaluate(() => {
    window.preview.services.textRecognizer.recognizeWords = () =>
      Promise.reject(new Error('injected failure of recognizeWords'));
  });
  await app.callService('battery', 'setLevel', 1);
}
