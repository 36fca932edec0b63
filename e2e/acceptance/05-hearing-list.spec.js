import {pressButton} from '../support/buttons';
import {expect, test} from '../support/fixtures';
import {getPointIn, interpolatePoints} from '../support/input';
import {
  addStops,
  getStopNames,
  waitForDisplayedPage,
} from '../support/presenting';
import {openBundle} from '../support/viewer';

test('Acceptance 5: a reordered hearing list persists, and presenting starts at the chosen stop', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);
  await addStops(page, [
    ['C-12', 4],
    ['C-41', 3],
    ['R-7', 2],
  ]);
  const displayPage = await app.connectDisplay('4:3');

  await app.touch.drag(
    interpolatePoints(
      await getPointIn(page.getByLabel('Drag to reorder stop 3')),
      await getPointIn(page.getByLabel('Drag to reorder stop 1'), 0.5, 0),
    ),
  );
  await pressButton(page, 'Present from here');
  await waitForDisplayedPage(app, displayPage, 'R-7', 2);

  await app.reload();
  await pressButton(page, 'Hearing list');
  await expect
    .poll(() => getStopNames(page))
    .toEqual([
      'Stop 1: R-7, page 2',
      'Stop 2: C-12, page 4',
      'Stop 3: C-41, page 3',
    ]);
});
