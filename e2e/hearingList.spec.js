import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {getPointIn, interpolatePoints} from './support/input';
import {addStops, getStopNames} from './support/presenting';
import {openBundle, openPage, waitForPage} from './support/viewer';

test.beforeEach(async ({app, page, demoBundles}) => {
  await openBundle(app, demoBundles.editable);
  await addStops(page, [
    ['C-12', 4],
    ['C-41', 3],
  ]);
});

test('Move up reorders without a drag', async ({page}) => {
  await pressButton(page, 'Actions for stop 2');
  await page.getByRole('menuitem', {name: 'Move up'}).click();

  await expect
    .poll(() => getStopNames(page))
    .toEqual(['Stop 1: C-41, page 3', 'Stop 2: C-12, page 4']);
});

test('a stop held at the bottom edge scrolls the list, and lands last', async ({
  app,
  page,
}) => {
  for (let count = 0; count < 14; count++) {
    await pressButton(page, 'Add this page');
  }
  const start = await getPointIn(
    page.getByLabel('Drag to reorder stop 1', {exact: true}),
  );
  const bottom = await getPointIn(
    page.getByRole('button', {name: 'Add this page'}),
  );

  await app.touch.drag(interpolatePoints(start, {...start, y: bottom.y}), {
    shouldRelease: false,
  });
  await expect(page.getByLabel('Actions for stop 16')).toBeInViewport({
    ratio: 1,
  });
  await app.touch.end();

  await expect
    .poll(async () => (await getStopNames(page)).at(-1))
    .toBe('Stop 16: C-12, page 4');
});

test('the Viewer offers a return to the stop after a detour', async ({
  page,
}) => {
  await page.getByRole('button', {name: /^Stop 1:/}).click();
  await openPage(page, 'R-7', 1);

  await page.getByText('Return to stop 1').click();

  await waitForPage(page, 'C-12, page 4');
});

test('a corrected entry of the time log changes the party’s time', async ({
  page,
}) => {
  await pressButton(page, 'Clock');
  await pressButton(page, 'Start Claimant');
  await pressButton(page, 'Pause Claimant');
  await pressButton(page, 'Time log');
  await page.getByRole('button', {name: /^Claimant, /}).click();

  await page.getByRole('textbox', {name: /^Duration/}).fill('63:05');
  await pressButton(page, 'Save');

  await expect(page.getByRole('group', {name: 'Claimant'})).toContainText(
    'Over by 3:05',
  );
});

test('the list scrolls to the current stop', async ({page}) => {
  for (let count = 0; count < 10; count++) {
    await pressButton(page, 'Add this page');
  }

  for (let count = 0; count < 12; count++) {
    await page.keyboard.press('n');
  }

  await expect(page.getByRole('button', {name: /^Stop 12:/})).toBeInViewport({
    ratio: 1,
  });
});
