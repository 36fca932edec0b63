import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  getPresenterStatus,
  getStableScreenshot,
  presentPage,
  waitForDisplayedPage,
} from './support/presenting';
import {openBundle, submitGoTo, waitForPage} from './support/viewer';

/** Makes `pdfReader.renderPage` wait. Returns a function that lets every call continue. */
async function suspendRendering(page) {
  const resumeHandle = await page.evaluateHandle(() => {
    const {pdfReader} = window.preview.services;
    const {renderPage} = pdfReader;
    const {promise, resolve} = Promise.withResolvers();
    pdfReader.renderPage = options => promise.then(() => renderPage(options));
    return resolve;
  });
  return () => resumeHandle.evaluate(resume => resume());
}

// A low battery pauses text recognition, which renders pages too.
test.use({appOptions: {batteryLevel: 0.1}});

test.describe('while C-44 loads over C-41, page 3', () => {
  let displayPage;
  let resumeRendering;

  test.beforeEach(async ({app, page, demoBundles}) => {
    await openBundle(app, demoBundles.editable);
    displayPage = await presentPage(app, 'C-41', 3);
    resumeRendering = await suspendRendering(page);
    await submitGoTo(page, 'C-44, 2');
    await expect(getPresenterStatus(page)).toHaveText(
      'Loading. The tribunal sees C-41, page 3',
    );
  });

  test('Hold changes no pixel of the display', async ({page}) => {
    const heldScreenshot = await getStableScreenshot(displayPage);

    await pressButton(page, 'Hold');
    await resumeRendering();
    await waitForPage(page, 'C-44, page 2');

    await expect(getPresenterStatus(page)).toHaveText(
      'On hold. The tribunal sees C-41, page 3',
    );
    expect(
      (await getStableScreenshot(displayPage)).equals(heldScreenshot),
    ).toBe(true);
  });

  test('Blank ends on C-41', async ({app, page}) => {
    await pressButton(page, 'Blank');
    await resumeRendering();

    await page.keyboard.press('b');

    await waitForDisplayedPage(app, displayPage, 'C-41', 3);
  });

  test('Resume after a disconnection shows C-41', async ({app, page}) => {
    await app.disconnectDisplay();
    await resumeRendering();
    const reconnectedPage = await app.connectDisplay();

    await pressButton(page, 'Resume');

    await waitForDisplayedPage(app, reconnectedPage, 'C-41', 3);
  });
});
