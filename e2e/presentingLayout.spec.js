import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  isBlack,
  pollPixelFraction,
  waitForDisplayedPage,
} from './support/presenting';
import {chooseViewerAction} from './support/viewer';

test.use({viewport: {width: 820, height: 1180}});

async function presentFirstStop(app) {
  await app.openSample();
  const displayPage = await app.connectDisplay();
  await pressButton(app.page, 'Hearing list');
  await pressButton(app.page, 'Present from here');
  await waitForDisplayedPage(app, displayPage, 'C-12', 4);
  return displayPage;
}

test('Blank takes one tap while a panel overlays the Viewer', async ({
  app,
  page,
}) => {
  const displayPage = await presentFirstStop(app);
  await pressButton(page, 'Search');

  await pressButton(page, 'Blank');

  await pollPixelFraction(displayPage, isBlack).toBe(1);
});

test('Next stop works while the clock is open', async ({app, page}) => {
  const displayPage = await presentFirstStop(app);
  await pressButton(page, 'Clock');

  await pressButton(page, 'Next stop');

  await waitForDisplayedPage(app, displayPage, 'C-41', 3);
});

test('a sheet closes the panel that would cover it', async ({app, page}) => {
  await presentFirstStop(app);
  await pressButton(page, 'Notes');

  await chooseViewerAction(page, 'Shown today');

  await expect(page.getByRole('region', {name: 'Notes'})).toBeHidden();
});
