import {expect, test} from '../support/fixtures';
import {
  getHitBoxes,
  getSearchField,
  getSearchResults,
  OCR_TIMEOUT,
  openSearch,
  waitForOcr,
} from '../support/search';
import {waitForPage} from '../support/viewer';

test('Acceptance 4: a word printed on a scanned exhibit is found with its exhibit, page and snippet', async ({
  app,
  page,
}) => {
  test.setTimeout(2 * OCR_TIMEOUT);
  await app.openSample();
  await openSearch(page);
  await waitForOcr(page);

  await getSearchField(page).fill('knocking');

  const result = getSearchResults(page).filter({hasText: 'Scan'});
  await expect(result).toHaveText(
    /^C-42page 1ScanClass surveyor’s trial log….+ knocking .+…$/i,
  );
  await result.click();
  await waitForPage(page, 'C-42, page 1');
  await expect(getHitBoxes(page)).toHaveCount(1);
});
