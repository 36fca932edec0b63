import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {interpolatePoints} from './support/input';
import {
  getCanvasCenter,
  getPixelFraction,
  isBlack,
  pollPixelFraction,
  presentPage,
} from './support/presenting';
import {getPageBox, openPage, waitForPage} from './support/viewer';

async function dragPage(app, deltaX, deltaY) {
  const {x, y} = await getCanvasCenter(app.page);
  await app.touch.drag(
    interpolatePoints({x, y}, {x: x + deltaX, y: y + deltaY}),
  );
}

async function fitWidth(page) {
  await pressButton(page, 'Fit width');
  return getPageBox(page);
}

test.beforeEach(async ({app, page}) => {
  await app.openSample();
  await openPage(page, 'C-41', 3);
});

test('Fit width enlarges the page from its top, and Fit page undoes it', async ({
  page,
}) => {
  const wholeBox = await getPageBox(page);

  const wideBox = await fitWidth(page);
  expect(wideBox.width / wholeBox.width).toBeGreaterThan(1.5);
  expect(wideBox.y).toBe(wholeBox.y);
  await pressButton(page, 'Fit page');

  expect(await getPageBox(page)).toEqual(wholeBox);
});

test('a swipe from a scrolled page opens the top of the next at full width', async ({
  app,
  page,
}) => {
  const wideBox = await fitWidth(page);
  await dragPage(app, 0, -200);
  expect((await getPageBox(page)).y).toBeLessThan(wideBox.y - 150);

  await dragPage(app, -280, 0);

  await waitForPage(page, 'C-41, page 4');
  await expect.poll(() => getPageBox(page)).toEqual(wideBox);
});

test('Back returns to the scrolled part of a page at full width', async ({
  app,
  page,
}) => {
  await fitWidth(page);
  await dragPage(app, 0, -200);
  const scrolledBox = await getPageBox(page);
  await openPage(page, 'C-12', 2);

  await pressButton(page, 'Back to C-41, p. 3');

  await waitForPage(page, 'C-41, page 3');
  expect(await getPageBox(page)).toEqual(scrolledBox);
});

test('Present after Fit width shows the whole page on both screens', async ({
  app,
  page,
}) => {
  await fitWidth(page);

  const displayPage = await presentPage(app, 'C-41', 3);

  await expect(page.getByTestId('page-sheet')).toBeInViewport({ratio: 0.99});
  expect(await getPixelFraction(displayPage, isBlack)).toBeGreaterThan(0.5);
});

test('Fit width during a presentation fills the display', async ({
  app,
  page,
}) => {
  const displayPage = await presentPage(app, 'C-41', 3);

  await fitWidth(page);

  await pollPixelFraction(displayPage, isBlack).toBeLessThan(0.05);
  await expect(page.getByTestId('display-outline')).toBeInViewport({
    ratio: 0.99,
  });
});
