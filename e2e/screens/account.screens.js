import {TEST_CODE} from '../../dev/fakes/backend/testCredentials';
import {DAY_MS} from '../../src/domain/licence';
import {
  getLockToggle,
  importLockedMatter,
  importMatter,
  spendTimeInBackground,
} from '../support/lock';
import {getMatterCard} from '../support/matters';
import {expect, test} from '../support/scenes';
import {requestCode} from '../support/signIn';

const pressButton = (page, name) =>
  page.getByRole('button', {name, exact: true}).last().click();

test('welcome', async ({app, page, capture}) => {
  await page.getByLabel('Work e-mail').waitFor();
  await capture('welcome');

  await pressButton(page, 'Firm server');
  await page.getByLabel('Server address').fill('not an address');
  await pressButton(page, 'Save');
  await capture('welcome-server');
  await pressButton(page, 'Cancel');

  await app.setOffline(true);
  await page.getByLabel('Work e-mail').fill('advocate@example.com');
  await pressButton(page, 'Send code');
  await capture('welcome-offline');
});

test('sign-in code', async ({page, capture}) => {
  await requestCode(page);
  const codeField = page.getByLabel('Six-digit code');
  await codeField.fill('2468');
  await capture('sign-in-code');

  for (let attempt = 1; attempt <= 6; attempt++) {
    await expect(codeField).not.toHaveValue('000000');
    await codeField.fill('000000');
    if (attempt === 1) {
      await capture('sign-in-code-refused');
    }
  }
  await capture('sign-in-too-many-tries');
});

test('sample offer', async ({app, page, capture}) => {
  await app.openSample();
  await app.dispatch({type: 'editGuard/editRefused', payload: 'sample'});
  await capture('read-only-sample');
  await pressButton(page, 'Sign in');
  await requestCode(page);
  await page.getByLabel('Six-digit code').fill(TEST_CODE);
  await page.getByRole('dialog').waitFor();
  await capture('sample-offer');
});

test('licence', async ({app, page, capture, demoBundles}) => {
  await importMatter(app, demoBundles.editable);
  await capture('licence-trial');
  await pressButton(page, 'Licence options');
  await capture('licence-options');
  await pressButton(page, 'Close');

  await app.advanceTime(15 * DAY_MS);
  await page.getByText('Your trial has ended.').waitFor();
  await capture('licence-ended');

  await getMatterCard(page).click();
  await page.getByTestId('open-page').waitFor();
  await app.dispatch({type: 'editGuard/editRefused', payload: 'licence'});
  await page
    .getByRole('textbox', {name: 'Firm licence key'})
    .fill('AAAAA-BBBBB');
  await pressButton(page, 'Add licence');
  await capture('read-only-licence');

  await app.setDeviceOptions({fontScale: 1.3});
  await capture('read-only-licence-large-text');
});

test('lock', async ({app, page, capture, demoBundles}) => {
  await importLockedMatter(app, demoBundles.editable);
  await capture('lock-turned-on');
  await getMatterCard(page).click();
  await page.getByTestId('open-page').waitFor();
  await spendTimeInBackground(app, 61000);
  await capture('lock-screen');
});

test('settings', async ({app, page, capture, demoBundles}) => {
  await importMatter(app, demoBundles.editable);
  await getLockToggle(page).waitFor();
  await pressButton(page, 'Settings');
  await capture('settings');

  await pressButton(page, 'Open-source notices');
  await capture('notices');
  await page.getByRole('button', {name: /^@babel\/runtime/}).click();
  await capture('notice-text');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back to Settings');

  await app.setDeviceOptions({fontScale: 1.3});
  await app.callService('keychain', 'setBiometryType', null);
  await app.callServer('revokeAllSessions');
  await app.callService('appState', 'setState', 'background');
  await app.callService('appState', 'setState', 'active');
  await page
    .getByRole('button', {name: 'Sign in again'})
    .scrollIntoViewIfNeeded();
  await capture('settings-sign-in-needed-large-text');

  await pressButton(page, 'Sign in again');
  await pressButton(page, 'Send code');
  await capture('sign-in-again-large-text');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Sign out');
  await capture('sign-out-large-text');
  await pressButton(page, 'Sign out');
  await page.getByLabel('Work e-mail').waitFor();
  await capture('welcome-signed-out-large-text');
});
