import {ErrorCode} from '../src/services/errorCodes';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {getPointIn, interpolatePoints} from './support/input';
import {
  addStops,
  getPresenterStatus,
  getStableScreenshot,
  isBlack,
  isRed,
  pollPixelFraction,
  presentPage,
  waitForDisplayedPage,
} from './support/presenting';
import {
  chooseViewerAction,
  getPageBox,
  openBundle,
  openPage,
  submitGoTo,
  waitForPage,
  waitForThumbnails,
} from './support/viewer';

const getCanvasCenter = page => getPointIn(page.getByTestId('page-canvas'));
const getLineFrom = (start, offsetY = 0) =>
  interpolatePoints(start, {x: start.x + 140, y: start.y + offsetY});

// A low battery pauses text recognition, whose progress would render and write to the store.
test.use({appOptions: {batteryLevel: 0.1}});

test('the sample is presented without signing in', async ({app, page}) => {
  await app.openSample();

  const displayPage = await presentPage(app, 'C-41', 3);

  await expect(getPresenterStatus(page)).toContainText(
    'The tribunal sees C-41, page 3',
  );
  await pollPixelFraction(displayPage, isBlack).toBeLessThan(0.7);
});

test.describe('in an editable matter', () => {
  test.beforeEach(({app, demoBundles}) =>
    openBundle(app, demoBundles.editable),
  );

  test('a connected display is black until Present', async ({app, page}) => {
    const displayPage = await app.connectDisplay();

    await expect(getPresenterStatus(page)).toContainText('blank screen');
    await pollPixelFraction(displayPage, isBlack).toBe(1);
  });

  test('without a display, Present offers a rehearsal', async ({page}) => {
    await pressButton(page, 'Present');
    await pressButton(page, 'Rehearse on this tablet');

    await expect(page.getByTestId(/^display-page/)).toBeVisible();
  });

  for (const [aspectRatio, ratio] of [
    ['16:9', 16 / 9],
    ['4:3', 4 / 3],
  ]) {
    test(`a zoomed page fills a ${aspectRatio} display, and is outlined in that shape`, async ({
      app,
      page,
    }) => {
      const displayPage = await presentPage(app, 'C-41', 3, aspectRatio);

      await app.touch.pinch(await getCanvasCenter(page), 80, 320);

      await pollPixelFraction(displayPage, isBlack).toBeLessThan(0.05);
      const {width, height} = await page
        .getByTestId('display-outline')
        .boundingBox();
      expect(width / height).toBeCloseTo(ratio, 1);
    });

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

  test('ink appears on the display before the pen lifts', async ({
    app,
    page,
  }) => {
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
          Math.round(
            document.querySelector('img').getBoundingClientRect().width,
          ),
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

    await expect(
      page.getByTestId('image-preloader').locator('img'),
    ).toHaveCount(3);
    await expect(displayPage.locator('img')).toHaveCount(1);
  });

  test('a page that cannot be drawn blanks the display, and the bar says so', async ({
    app,
    page,
  }) => {
    const displayPage = await presentPage(app, 'C-41', 3);
    await app.callService('fileSystem', 'setWriteError', ErrorCode.DISK_FULL);

    await submitGoTo(page, 'C-44, 2');

    await expect(getPresenterStatus(page)).toHaveText(
      'The tribunal sees a blank screen',
    );
    await pollPixelFraction(displayPage, isBlack).toBe(1);
  });

  test('a resized display is filled again, and the outline follows', async ({
    app,
    page,
  }) => {
    const displayPage = await presentPage(app, 'C-41', 3);
    await app.touch.pinch(await getCanvasCenter(page), 80, 320);

    await displayPage.setViewportSize({width: 1400, height: 1050});

    await expect
      .poll(async () => {
        const {width, height} = await page
          .getByTestId('display-outline')
          .boundingBox();
        return width / height;
      })
      .toBeCloseTo(4 / 3, 1);
    await pollPixelFraction(displayPage, isBlack).toBeLessThan(0.05);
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

  test('a dialog stops the clicker', async ({app, page}) => {
    await presentPage(app, 'C-41', 3);
    await pressButton(page, 'Clock');
    await pressButton(page, 'Allotments');

    await page.keyboard.press('PageDown');

    expect((await app.getState('viewer')).location.page).toBe(3);
  });

  test('after a disconnection the display is black until Resume', async ({
    app,
    page,
  }) => {
    await presentPage(app, 'C-41', 3);
    await app.disconnectDisplay();
    await expect(getPresenterStatus(page)).toContainText(
      'Display disconnected',
    );

    const displayPage = await app.connectDisplay();
    await pollPixelFraction(displayPage, isBlack).toBe(1);

    await pressButton(page, 'Resume');
    await waitForDisplayedPage(app, displayPage, 'C-41', 3);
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

  test('after termination the page, stop and clock return, with the display black', async ({
    app,
    page,
  }) => {
    await addStops(page, [
      ['C-12', 4],
      ['C-41', 3],
    ]);
    const displayPage = await app.connectDisplay();
    await pressButton(page, 'Present from here');
    await pressButton(page, 'Next stop');
    await pressButton(page, 'Clock');
    await pressButton(page, 'Start Claimant');
    await page.getByRole('button', {name: 'Pause Claimant'}).waitFor();

    await app.reload();

    await waitForPage(page, 'C-41, page 3');
    await expect(page.getByText('Stop 2 of 2')).toBeVisible();
    await expect(
      page.getByRole('button', {name: /^Clock: Claimant/}),
    ).toBeVisible();
    await pollPixelFraction(displayPage, isBlack).toBe(1);
  });
});
