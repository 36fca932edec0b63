import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  getCanvasCenter,
  getLineFrom,
  isBlack,
  isRed,
  pollPixelFraction,
  presentPage,
} from './support/presenting';
import {openBundle, waitForThumbnails} from './support/viewer';

// A low battery pauses text recognition, whose progress would render and write to the store.
test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(({app, demoBundles}) => openBundle(app, demoBundles.editable));

test('ink appears on the display before the pen lifts', async ({app, page}) => {
  const displayPage = await presentPage(app, 'C-41', 3);
  const [start, ...points] = getLineFrom(await getCanvasCenter(page));
  await pressButton(page, 'Pen');

  await app.pen.down(start);
  await app.pen.move(...points);

  await pollPixelFraction(displayPage, isRed).toBeGreaterThan(0);
});

test('the laser pointer shows while it is held down, and leaves nothing', async ({
  app,
  page,
}) => {
  const displayPage = await presentPage(app, 'C-41', 3);
  const center = await getCanvasCenter(page);
  await pressButton(page, 'Laser pointer');

  await app.pen.down(center);
  await pollPixelFraction(displayPage, isRed).toBeGreaterThan(0);

  await app.pen.up(center);
  await pollPixelFraction(displayPage, isRed).toBe(0);
});

test('moving the pointer renders no component and leaves the store as it was', async ({
  app,
  page,
}) => {
  await presentPage(app, 'C-41', 3);
  const [start, ...points] = getLineFrom(await getCanvasCenter(page));
  await pressButton(page, 'Laser pointer');
  await app.pen.draw([start, ...points]);
  await waitForThumbnails(page, 5);
  await app.pen.down(start);
  const stateBefore = await page.evaluateHandle(() =>
    window.preview.store.getState(),
  );

  const renders = await app.recordRenders(() => app.pen.move(...points));

  expect(renders).toEqual([]);
  expect(
    await stateBefore.evaluate(
      state => state === window.preview.store.getState(),
    ),
  ).toBe(true);
});

test('a call-out fills the display, and one tap returns', async ({
  app,
  page,
}) => {
  const displayPage = await presentPage(app, 'C-41', 3);
  const center = await getCanvasCenter(page);
  await pressButton(page, 'Call-out');

  await app.touch.drag(getLineFrom({...center, x: center.x - 100}, 60));
  await pollPixelFraction(displayPage, isBlack).toBeLessThan(0.1);

  await app.touch.tap(center);
  await pollPixelFraction(displayPage, isBlack).toBeGreaterThan(0.5);
});

for (const toolName of ['Pen', 'Laser pointer']) {
  test(`Hold takes the ${toolName} off the display in the middle of a gesture`, async ({
    app,
    page,
  }) => {
    const displayPage = await presentPage(app, 'C-41', 3);
    const [start, ...points] = getLineFrom(await getCanvasCenter(page));
    await pressButton(page, toolName);
    await app.pen.down(start);
    await app.pen.move(...points);
    await pollPixelFraction(displayPage, isRed).toBeGreaterThan(0);

    await page.keyboard.press('h');
    await app.pen.move(start);

    await pollPixelFraction(displayPage, isRed).toBe(0);
  });
}
