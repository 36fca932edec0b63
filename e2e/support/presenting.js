import {expect} from '@playwright/test';
import {pressButton} from './buttons';
import {getPointIn, interpolatePoints} from './input';
import {decodeImage} from './pixels';
import {openPage} from './viewer';

export const getPresenterStatus = page => page.getByTestId('presenter-status');

export const getCanvasCenter = page =>
  getPointIn(page.getByTestId('page-canvas'));

export const getLineFrom = (start, offsetY = 0) =>
  interpolatePoints(start, {x: start.x + 140, y: start.y + offsetY});

/** Waits until the display has drawn `pageNumber` of the exhibit `label`. */
export async function waitForDisplayedPage(
  app,
  displayPage,
  label,
  pageNumber,
) {
  const {exhibits} = await app.getState('matter');
  const {id} = exhibits.find(exhibit => exhibit.label === label);
  await expect(
    displayPage.getByTestId(`display-page-${id}-${pageNumber}`),
  ).toBeVisible();
}

/** Opens a page, connects a display and presents. Returns the display's window. */
export async function presentPage(app, label, pageNumber, aspectRatio) {
  await openPage(app.page, label, pageNumber);
  const displayPage = await app.connectDisplay(aspectRatio);
  await pressButton(app.page, 'Present');
  await waitForDisplayedPage(app, displayPage, label, pageNumber);
  return displayPage;
}

/** Returns a screenshot of `page` once two in a row are equal. */
export async function getStableScreenshot(page) {
  let screenshot = await page.screenshot();
  await expect
    .poll(async () => {
      const previousScreenshot = screenshot;
      screenshot = await page.screenshot();
      return screenshot.equals(previousScreenshot);
    })
    .toBe(true);
  return screenshot;
}

export const isBlack = (red, green, blue) => red + green + blue === 0;
export const isRed = (red, green, blue) => red > 180 && green < 80 && blue < 80;

/** Returns the fraction of `page`'s pixels for which `matches(red, green, blue)` is true. */
export async function getPixelFraction(page, matches) {
  const {data} = await decodeImage(await page.screenshot());
  let matchCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    matchCount += Number(
      matches(data[offset], data[offset + 1], data[offset + 2]),
    );
  }
  return matchCount / (data.length / 4);
}

export function pollPixelFraction(page, matches) {
  return expect.poll(() => getPixelFraction(page, matches));
}

/** Opens the Hearing list tab and adds a stop for each `[label, pageNumber]`. */
export async function addStops(page, stops) {
  await pressButton(page, 'Hearing list');
  for (const [label, pageNumber] of stops) {
    await openPage(page, label, pageNumber);
    await pressButton(page, 'Add this page');
  }
}

/** Returns the stops' accessible names without their titles, such as "Stop 1: C-41, page 3". */
export async function getStopNames(page) {
  const rows = await page.getByRole('button', {name: /^Stop \d+:/}).all();
  const names = await Promise.all(
    rows.map(row => row.getAttribute('aria-label')),
  );
  return names.map(name => name.match(/^.*?page \d+/)[0]);
}
