import {ErrorCode} from '../src/services/errorCodes';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  addStops,
  getCanvasCenter,
  getPresenterStatus,
  isBlack,
  pollPixelFraction,
  presentPage,
  waitForDisplayedPage,
} from './support/presenting';
import {openBundle, submitGoTo, waitForPage} from './support/viewer';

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
  }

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
