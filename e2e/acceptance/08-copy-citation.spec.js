import {expect, test} from '../support/fixtures';
import {openBundle, openPage, waitForPage} from '../support/viewer';

/** Reads pasted HTML as another app does. */
function readHyperlink(html) {
  const anchor = new DOMParser()
    .parseFromString(html, 'text/html')
    .querySelector('a');
  return {text: anchor.textContent, url: anchor.href};
}

test('Acceptance 8: a copied citation reads "Exhibit C-41, p. 3" and its link opens that page', async ({
  app,
  demoBundles,
  page,
}) => {
  await openBundle(app, demoBundles.editable);
  await openPage(page, 'C-41', 3);

  await page.getByRole('button', {name: 'Copy citation'}).click();

  await expect(page.getByText('Copied “Exhibit C-41, p. 3”')).toBeVisible();
  const [copiedItem] = await app.getCopiedItems();
  const hyperlink = await page.evaluate(readHyperlink, copiedItem.html);
  expect(hyperlink.text).toBe('Exhibit C-41, p. 3');
  expect(copiedItem.text).toBe(`Exhibit C-41, p. 3 ${hyperlink.url}`);

  await openPage(page, 'R-7', 2);
  await app.openLink(hyperlink.url);
  await waitForPage(page, 'C-41, page 3');

  await openPage(page, 'R-7', 2);
  await app.reload({link: hyperlink.url});
  await waitForPage(page, 'C-41, page 3');
});
