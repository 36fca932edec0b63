import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {getPointIn} from './support/input';
import {
  addStops,
  getCanvasCenter,
  getLineFrom,
  getPresenterStatus,
  getStableScreenshot,
  isBlack,
  pollPixelFraction,
  presentPage,
  waitForDisplayedPage,
} from './support/presenting';
import {
  chooseViewerAction,
  getPageBox,
  openBundle,
  openPage,
} from './support/viewer';

// A low battery pauses text recognition, whose progress would render and write to the store.
test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(({app, demoBundles}) => openBundle(app, demoBundles.editable));

for (const aspectRatio of ['16:9', '4:3']) {
  test(`on Hold, zooming and drawing change no pixel of a ${aspectRatio} display`, async ({
    app,
    page,
  }) => {
    const displayPage = await presentPage(app, 'C-41', 3, aspectRatio);
    const center = await getCanvasCenter(page);
    const heldScreenshot = await getStableScreenshot(displayPage);
    await pressButton(page, 'Hold');

    await app.touch.pinch(center, 80, 320);
    await pressButton(page, 'Pen');
    await app.pen.draw(getLineFrom(center));
    await pressButton(page, 'Laser pointer');
    await app.pen.down(center);

    expect(
      (await getStableScreenshot(displayPage)).equals(heldScreenshot),
    ).toBe(true);
  });
}

test('Blank shows black', async ({app, page}) => {
  const displayPage = await presentPage(app, 'C-41', 3);

  await pressButton(page, 'Blank');

  await pollPixelFraction(displayPage, isBlack).toBe(1);
});

test('a double tap on Blank does not show the page read on Hold', async ({
  app,
  page,
}) => {
  const displayPage = await presentPage(app, 'C-41', 3);
  await pressButton(page, 'Hold');
  await openPage(page, 'C-12', 1);
  const point = await getPointIn(
    page.getByRole('button', {name: 'Blank', exact: true}),
  );
  await app.touch.tap(point);
  await expect(getPresenterStatus(page)).toContainText('blank screen');

  await app.touch.tap(point);

  await waitForDisplayedPage(app, displayPage, 'C-41', 3);
});

test('a stop that releases Hold does not replay the private zoom', async ({
  app,
  page,
}) => {
  await addStops(page, [['C-41', 3]]);
  const displayPage = await presentPage(app, 'C-41', 3);
  await pressButton(page, 'Hold');
  await app.touch.pinch(await getCanvasCenter(page), 80, 320);
  await getPageBox(page);
  const imageWidths = await displayPage.evaluateHandle(() => {
    const widths = new Set();
    (function recordWidth() {
      widths.add(
        Math.round(document.querySelector('img').getBoundingClientRect().width),
      );
      requestAnimationFrame(recordWidth);
    })();
    return widths;
  });

  await page.keyboard.press('n');
  await page.getByTestId('display-outline').waitFor();
  await getPageBox(page);

  expect(await imageWidths.evaluate(widths => widths.size)).toBe(1);
});

test('the next stop is preloaded on the tablet, and is not in the display’s document', async ({
  app,
  page,
}) => {
  await addStops(page, [
    ['C-12', 4],
    ['C-41', 3],
  ]);
  const displayPage = await app.connectDisplay();

  await pressButton(page, 'Present from here');
  await waitForDisplayedPage(app, displayPage, 'C-12', 4);

  await expect(page.getByTestId('image-preloader').locator('img')).toHaveCount(
    3,
  );
  await expect(displayPage.locator('img')).toHaveCount(1);
});

test('leaving the matter blanks the display', async ({app, page}) => {
  const displayPage = await presentPage(app, 'C-41', 3);

  await pressButton(page, 'Matters');

  await pollPixelFraction(displayPage, isBlack).toBe(1);
});

test('Shown today copies the presented pages, and not one read on Hold', async ({
  app,
  page,
}) => {
  const displayPage = await presentPage(app, 'C-41', 3);
  await page.keyboard.press('PageDown');
  await waitForDisplayedPage(app, displayPage, 'C-41', 4);
  await pressButton(page, 'Hold');
  await openPage(page, 'C-12', 1);

  await chooseViewerAction(page, 'Shown today');
  await pressButton(page, 'Copy list');

  const [{text}] = await app.getCopiedItems();
  expect(text).toMatch(
    /^\d\d:\d\d {2}Exhibit C-41, p\. 3\n\d\d:\d\d {2}Exhibit C-41, p\. 4$/,
  );
});
