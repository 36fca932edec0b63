import {expect} from '@playwright/test';
import {pickBundle} from './matters';

export const getGoToField = page => page.getByRole('textbox', {name: 'Go to'});

/** Waits until the Viewer shows the decoded image of `name`, such as "C-41, page 3". */
export async function waitForPage(page, name) {
  await expect(page.getByRole('img', {name, exact: true})).toBeVisible();
  await expect(page.getByTestId('open-page')).toHaveAttribute(
    'aria-busy',
    'false',
  );
}

export async function submitGoTo(page, text) {
  await getGoToField(page).fill(text);
  await getGoToField(page).press('Enter');
}

export async function openPage(page, label, pageNumber) {
  await submitGoTo(page, `${label}, ${pageNumber}`);
  await waitForPage(page, `${label}, page ${pageNumber}`);
}

export async function chooseViewerAction(page, name) {
  await page.getByRole('button', {name: 'More actions'}).click();
  await page.getByRole('menuitem', {name}).click();
}

/** Returns the open page's bounding box, in whole pixels, once it has stopped moving. */
export async function getPageBox(page) {
  let previousBox = null;
  let box = null;
  await expect
    .poll(async () => {
      previousBox = box;
      box = await page.getByTestId('page-sheet').boundingBox();
      return JSON.stringify(box) === JSON.stringify(previousBox);
    })
    .toBe(true);
  return Object.fromEntries(
    Object.entries(box).map(([name, value]) => [name, Math.round(value)]),
  );
}

/** Signs in, imports the bundle at `bundlePath` and opens its matter. */
export async function openBundle(app, bundlePath) {
  await app.signIn();
  await pickBundle(app, bundlePath);
  await app.page.getByRole('button', {name: 'Open matter'}).click();
  await getGoToField(app.page).waitFor();
}

export async function waitForThumbnails(page, count) {
  await expect(
    page.getByRole('navigation', {name: 'Pages'}).locator('img'),
  ).toHaveCount(count);
}
