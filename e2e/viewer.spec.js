import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {getPointIn, interpolatePoints} from './support/input';
import {
  chooseViewerAction,
  getGoToField,
  getPageBox,
  openPage,
  submitGoTo,
  waitForPage,
  waitForThumbnails,
} from './support/viewer';

const getCenter = page => getPointIn(page.getByTestId('page-sheet'));

function getDragPoints({x, y}, deltaX, deltaY) {
  return interpolatePoints({x, y}, {x: x + deltaX, y: y + deltaY});
}

async function doubleTap(app, point) {
  await Promise.all([app.touch.tap(point), app.touch.tap(point)]);
}

async function zoomIn(app, fromDistance = 100, toDistance = 300) {
  await app.touch.pinch(await getCenter(app.page), fromDistance, toDistance);
  return getPageBox(app.page);
}

test.beforeEach(async ({app, page}) => {
  await app.openSample();
  await openPage(page, 'C-41', 3);
});

test('a pinch and a pan render no component until they end', async ({
  app,
  page,
}) => {
  const fitBox = await getPageBox(page);
  const center = await getCenter(page);
  await waitForThumbnails(page, 5);

  const renders = await app.recordRenders(async () => {
    await app.touch.pinch(center, 100, 300, {shouldRelease: false});
    for (const {x, y} of getDragPoints(center, 0, 100)) {
      await app.touch.move({x: x - 150, y}, {x: x + 150, y});
    }
  });

  const box = await getPageBox(page);
  expect(renders).toEqual([]);
  expect(box.width / fitBox.width).toBeCloseTo(3, 1);
  expect(box.y + box.height / 2 - center.y).toBeCloseTo(100, -1);
});

test('one finger pans a zoomed page and does not turn it', async ({
  app,
  page,
}) => {
  const zoomedBox = await zoomIn(app);

  await app.touch.drag(getDragPoints(await getCenter(page), -250, 0));

  expect((await getPageBox(page)).x).toBeLessThan(zoomedBox.x - 200);
  await waitForPage(page, 'C-41, page 3');
});

test('zoom stops at 8×, where the image has a pixel for each screen pixel', async ({
  app,
  page,
}) => {
  const fitBox = await getPageBox(page);

  const box = await zoomIn(app, 30, 600);

  expect(box.width / fitBox.width).toBeCloseTo(8, 1);
  const topImage = page.getByTestId('open-page').locator('img').last();
  await expect
    .poll(() =>
      topImage.evaluate(
        image =>
          image.naturalWidth /
          (image.getBoundingClientRect().width * window.devicePixelRatio),
      ),
    )
    .toBeCloseTo(1, 1);
});

test('a double tap zooms in, and another fits the page again', async ({
  app,
  page,
}) => {
  const fitBox = await getPageBox(page);
  const center = await getCenter(page);

  await doubleTap(app, center);
  await expect
    .poll(async () => (await getPageBox(page)).width / fitBox.width)
    .toBeCloseTo(2.5, 1);
  await doubleTap(app, center);

  await expect.poll(() => getPageBox(page)).toEqual(fitBox);
});

test('a swipe turns the page in either direction', async ({app, page}) => {
  const fitBox = await getPageBox(page);
  const center = await getCenter(page);

  await app.touch.drag(getDragPoints(center, -280, 10));
  await waitForPage(page, 'C-41, page 4');
  expect(await getPageBox(page)).toEqual(fitBox);
  await app.touch.drag(getDragPoints(center, 280, 10));

  await waitForPage(page, 'C-41, page 3');
});

test('a thumbnail opens its page', async ({page}) => {
  await pressButton(page, 'Page 5');

  await waitForPage(page, 'C-41, page 5');
});

test('Back returns to the page and zoom before a jump', async ({app, page}) => {
  const zoomedBox = await zoomIn(app);
  await openPage(page, 'C-12', 2);

  await page.getByRole('button', {name: 'Back to C-41, p. 3'}).click();

  await waitForPage(page, 'C-41, page 3');
  expect(await getPageBox(page)).toEqual(zoomedBox);
});

test('the app reopens at the last matter, page, rotation and zoom', async ({
  app,
  page,
}) => {
  await chooseViewerAction(page, 'Rotate page');
  const zoomedBox = await zoomIn(app);
  expect(zoomedBox.width).toBeGreaterThan(zoomedBox.height);

  await app.reload();

  await waitForPage(page, 'C-41, page 3');
  expect(await getPageBox(page)).toEqual(zoomedBox);
});

test('turning the tablet keeps the same passage in view', async ({
  app,
  page,
}) => {
  await zoomIn(app);
  const {region} = await app.getState('viewer');

  await page.setViewportSize({width: 820, height: 1180});

  await expect(async () => {
    const box = await getPageBox(page);
    const canvas = await page.getByTestId('page-canvas').boundingBox();
    const left = box.x + region.x * box.width;
    const right = left + region.width * box.width;
    expect(left).toBeGreaterThan(canvas.x);
    expect(right).toBeLessThan(canvas.x + canvas.width);
    expect(right - left).toBeGreaterThan(canvas.width * 0.8);
  }).toPass();
});

test('Go to suggests exhibits by title', async ({page}) => {
  await getGoToField(page).fill('memorial');

  await page
    .getByRole('region', {name: 'Matching exhibits'})
    .getByRole('button', {name: /Memorial/})
    .click();

  await waitForPage(page, 'Claimant’s Memorial, page 1');
});

test('Go to keeps the page and the text when the exhibit is missing', async ({
  page,
}) => {
  await submitGoTo(page, 'C-999, 2');

  await expect(page.getByRole('alert')).toHaveText('Not in this bundle');
  await expect(getGoToField(page)).toHaveValue('C-999, 2');
  await waitForPage(page, 'C-41, page 3');
});

test('the filter lists matching exhibits in natural order', async ({page}) => {
  await page.getByLabel('Filter by number or title').fill('c 1');

  await expect(
    page.getByTestId('exhibit-list').getByRole('button'),
  ).toContainText([/C-10\D/, /C-10a/, /C-12/]);
});

test('choosing an exhibit closes an overlaid panel', async ({page}) => {
  await page.setViewportSize({width: 820, height: 1180});

  await page.getByRole('button', {name: /C-44/}).click();

  await expect(page.getByRole('region', {name: 'Exhibits'})).toBeHidden();
  await waitForPage(page, 'C-44, page 1');
});

test('the Go to shortcut focuses the field', async ({page}) => {
  await page.keyboard.press('Control+g');

  await expect(getGoToField(page)).toBeFocused();
});
