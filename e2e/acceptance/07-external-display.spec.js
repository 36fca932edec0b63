import {pressButton} from '../support/buttons';
import {expect, test} from '../support/fixtures';
import {getPointIn, interpolatePoints} from '../support/input';
import {
  isBlack,
  isRed,
  pollPixelFraction,
  presentPage,
} from '../support/presenting';
import {openBundle} from '../support/viewer';

test('Acceptance 7: the display shows the zoomed page and ink, and no note', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);
  const displayPage = await presentPage(app, 'C-41', 3, '16:9');
  const center = await getPointIn(page.getByTestId('page-canvas'));

  await app.touch.pinch(center, 80, 320);
  await pressButton(page, 'Pen');
  await app.pen.draw(interpolatePoints(center, {...center, x: center.x + 120}));
  await pressButton(page, 'Note');
  await page.getByRole('textbox', {name: /note/i}).fill('Privileged advice');

  await pollPixelFraction(displayPage, isBlack).toBeLessThan(0.1);
  await pollPixelFraction(displayPage, isRed).toBeGreaterThan(0);
  await expect(displayPage.locator('body')).toHaveText('');
});
