import {pressButton} from '../support/buttons';
import {openBrief, recognizeCitations, tapCitation} from '../support/citations';
import {expect, test} from '../support/scenes';
import {openBundle, openPage, waitForPage} from '../support/viewer';

test('citation links', async ({app, capture, demoBundles, page}) => {
  await openBundle(app, demoBundles.editable);
  await openBrief(page, 'Statement of Claim');
  await tapCitation(app, 'C-99');
  await capture('citation-missing');

  await tapCitation(app, 'C-41');
  await waitForPage(page, 'C-41, page 3');
  await pressButton(page, 'More actions');
  await capture('citation-actions');
});

test('recognition and Cited in', async ({app, capture, page}) => {
  await app.openSample();
  await openBrief(page, 'Claimant’s Memorial');
  await openPage(page, 'R-30', 1);
  await recognizeCitations(page);
  await expect(page.getByText(/citations linked/)).toBeVisible();
  await capture('citations-recognized');

  await tapCitation(app, 'C-41');
  await waitForPage(page, 'C-41, page 3');
  await page.getByRole('button', {name: /^Cited in/}).click();
  await capture('cited-in');

  await page.getByRole('button', {name: /Memorial, page 1,/}).click();
  await waitForPage(page, 'Claimant’s Memorial, page 1');
  await app.setDeviceOptions({fontScale: 1.3});
  // The second page is never read, so the progress bar stays.
  await page.evaluate(() => {
    const {backgroundPdfReader} = window.preview.services;
    backgroundPdfReader.getPageLinks = (path, pageNumber) =>
      pageNumber === 1 ? Promise.resolve([]) : new Promise(() => {});
  });
  await recognizeCitations(page);
  await expect(
    page.getByRole('progressbar', {name: /^Recognising/}),
  ).not.toHaveAttribute('aria-valuenow', '0');
  await capture('citations-recognizing-large-text');
});

test('Cited in beside a stop', async ({app, capture, page}) => {
  await app.openSample();
  await page.getByText('Hearing list').first().click();
  await page.getByRole('button', {name: /C-41/}).first().click();
  await expect(page.getByRole('button', {name: /^Cited in/})).toBeVisible();
  await waitForPage(page, 'C-41, page 3');
  await capture('cited-in-beside-stop');
});

test('chronology', async ({app, capture, page}) => {
  await app.openSample();
  await page.getByText('Chronology').click();
  await capture('chronology');

  await pressButton(page, 'Jump to year');
  await capture('chronology-years');

  await page.getByRole('menuitem', {name: 'Undated'}).click();
  await capture('chronology-undated');

  await app.setDeviceOptions({fontScale: 1.3});
  await capture('chronology-large-text');

  const contents = await app.getState('matter');
  await app.dispatch({
    type: 'matter/matterRefreshed',
    payload: {...contents, exhibits: []},
  });
  await capture('chronology-empty');
});
