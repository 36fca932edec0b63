import {TEST_CODE, TEST_EMAIL} from '../dev/fakes/backend/testCredentials';
import {SAMPLE_MATTER} from '../dev/sample/matters.mjs';
import {getButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {requestCode} from './support/signIn';

const getCodeField = page => page.getByLabel('Six-digit code');
const getMattersHeading = page =>
  page.getByRole('heading', {name: 'Matters', exact: true});

async function enterIncorrectCode(page) {
  await getCodeField(page).fill('000000');
  await expect(getCodeField(page)).toHaveValue('');
}

test('signs in to the Go server with the mailed code', async ({
  server,
  launchTablet,
}) => {
  const app = await launchTablet({serverUrl: server.url});

  await app.signIn('first.sign-in@example.com');

  await expect(app.page.getByText('Your trial ends in 14 days.')).toBeVisible();
});

test('stays signed in after a restart without a connection', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.setOffline(true);

  await app.reload();

  await expect(page.getByText('Your trial ends in 14 days.')).toBeVisible();
});

test('accepts a pasted code after a refused one', async ({app}) => {
  const {page} = app;
  await requestCode(page);
  await enterIncorrectCode(page);
  await expect(page.getByRole('alert')).toContainText(
    'incorrect or has expired',
  );

  await getCodeField(page).fill(`Your code is ${TEST_CODE}.`);

  await expect(getMattersHeading(page)).toBeVisible();
});

test('offers a new code after too many tries', async ({app}) => {
  const {page} = app;
  await requestCode(page);
  for (let attempt = 0; attempt < 5; attempt++) {
    await enterIncorrectCode(page);
  }
  await getCodeField(page).fill(TEST_CODE);
  await expect(page.getByRole('alert')).toContainText(
    'Too many incorrect codes',
  );

  await getButton(page, 'Send a new code').click();
  await getCodeField(page).fill(TEST_CODE);

  await expect(getMattersHeading(page)).toBeVisible();
});

test('keeps the code through a lost connection', async ({app, page}) => {
  await requestCode(page);
  await app.setOffline(true);
  await getCodeField(page).fill(TEST_CODE);
  await expect(page.getByRole('alert')).toContainText('No connection');

  await app.setOffline(false);
  await getButton(page, 'Sign in').click();

  await expect(getMattersHeading(page)).toBeVisible();
});

test('signs in to the server that was entered on Welcome', async ({
  app,
  page,
}) => {
  await getButton(page, 'Firm server').click();
  await page.getByLabel('Server address').fill('Adduce.Firm.test/');
  await getButton(page, 'Save').click();

  await app.signIn();
  await getButton(page, 'Settings').click();

  await expect(page.getByText('Firm server: adduce.firm.test')).toBeVisible();
});

for (const [choice, expectedText] of [
  ['Keep it', SAMPLE_MATTER.title],
  ['Remove it', 'No matters yet'],
]) {
  test(`answers the sample offer with "${choice}"`, async ({app, page}) => {
    await app.openSample();
    await getButton(page, 'Leave').click();
    await app.signIn();

    await getButton(page, choice).click();

    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test('signs in again after the server rejects the token', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.callServer('revokeAllSessions');
  await app.reload();

  await getButton(page, 'Sign in again').click();
  await getButton(page, 'Send code').click();
  await getCodeField(page).fill(TEST_CODE);

  await expect(page.getByText('Sign in again')).toHaveCount(0);
  await expect(getMattersHeading(page)).toBeVisible();
});

test.describe('Welcome after signing out', () => {
  test.beforeEach(async ({app, page}) => {
    await app.signIn();
    await getButton(page, 'Settings').click();
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
  });

  test('shows the licence status', async ({page}) => {
    await expect(
      page.getByText(`${TEST_EMAIL}: Your trial ends in 14 days.`),
    ).toBeVisible();
  });

  test('fills in the previous address', async ({page}) => {
    await expect(page.getByLabel('Work e-mail')).toHaveValue(TEST_EMAIL);
  });
});
