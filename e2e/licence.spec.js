import {TEST_LICENCE_KEY} from '../dev/fakes/backend/testCredentials';
import {DAY_MS} from '../src/domain/licence';
import {expect, test} from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', {name});
const getEndedBanner = page => page.getByText('Matters are read-only.');

async function redeemKey(page, key) {
  await getButton(page, 'Licence options').click();
  await page.getByRole('textbox', {name: 'Firm licence key'}).fill(key);
  await getButton(page, 'Add licence').click();
}

test.beforeEach(async ({app, page}) => {
  await app.signIn();
  await app.advanceTime(15 * DAY_MS);
  await getEndedBanner(page).waitFor();
});

test('buying the add-on ends read-only', async ({page}) => {
  await getButton(page, 'Licence options').click();

  await getButton(page, 'Buy the add-on').click();

  await expect(getEndedBanner(page)).toHaveCount(0);
});

test('restoring finds an earlier purchase', async ({app, page}) => {
  await app.callService('billing', 'purchaseAddon');
  await getButton(page, 'Licence options').click();

  await getButton(page, 'Restore purchase').click();

  await expect(getEndedBanner(page)).toHaveCount(0);
});

test('restoring says when nothing was bought', async ({page}) => {
  await getButton(page, 'Licence options').click();

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByRole('alert')).toContainText('has not bought');
});

test('only the firm licence is offered where purchase is unavailable', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.preview.services.billing.isAvailable = false;
  });

  await getButton(page, 'Licence options').click();

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Add licence',
    'Close',
  ]);
});

test('an unknown firm key is explained', async ({page}) => {
  await redeemKey(page, 'AAAAA-BBBBB');

  await expect(page.getByRole('alert')).toContainText('not recognised');
});

test('a firm licence lasts 30 days offline, and returns with the connection', async ({
  app,
  page,
}) => {
  await redeemKey(page, TEST_LICENCE_KEY);
  await expect(getEndedBanner(page)).toHaveCount(0);

  await app.setOffline(true);
  await app.advanceTime(31 * DAY_MS);
  await expect(page.getByText('not been checked for 30 days')).toBeVisible();

  await app.setOffline(false);
  await expect(getEndedBanner(page)).toHaveCount(0);
});
