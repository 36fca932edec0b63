import {DAY_MS} from '../src/domain/licence';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {getPointIn} from './support/input';
import {
  isRed,
  pollPixelFraction,
  presentPage,
  waitForDisplayedPage,
} from './support/presenting';
import {openBundle, openPage} from './support/viewer';

async function expireTrial(app) {
  await app.advanceTime(15 * DAY_MS);
  await expect
    .poll(async () => {
      const {record} = await app.getState('licence');
      return record.licenceTime > record.licenceExpiresAt;
    })
    .toBe(true);
}

/** Reconnecting starts a licence check, which the server answers with status 401. */
async function revokeToken(app) {
  await app.callServer('revokeAllSessions');
  await app.setOffline(true);
  await app.setOffline(false);
  await expect
    .poll(async () => (await app.getState('account')).session)
    .toBeNull();
}

for (const [eventName, raiseEvent] of [
  ['the trial ends', expireTrial],
  ['the token is rejected', revokeToken],
]) {
  test(`presenting, the pointer and the clock go on when ${eventName}`, async ({
    app,
    page,
    demoBundles,
  }) => {
    await openBundle(app, demoBundles.editable);
    const displayPage = await presentPage(app, 'C-41', 3);

    await raiseEvent(app);

    await waitForDisplayedPage(app, displayPage, 'C-41', 3);
    await openPage(page, 'C-44', 2);
    await waitForDisplayedPage(app, displayPage, 'C-44', 2);

    const center = await getPointIn(page.getByTestId('page-canvas'));
    await pressButton(page, 'Laser pointer');
    await app.pen.down(center);
    await pollPixelFraction(displayPage, isRed).toBeGreaterThan(0);
    await app.pen.up(center);

    await pressButton(page, 'Clock');
    await pressButton(page, 'Start Claimant');
    await expect(page.getByRole('group', {name: 'Claimant'})).toContainText(
      'Running',
    );
  });
}
