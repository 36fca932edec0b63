import {expect, test} from '../support/fixtures';

test('Acceptance 12: a fresh install shows Welcome, then the empty Matters list', async ({
  app,
  page,
}) => {
  await expect(page.getByRole('heading', {name: 'Sign in'})).toBeVisible();

  await app.signIn();

  await expect(
    page.getByText(
      'No matters yet — import a bundle or download from your server.',
    ),
  ).toBeVisible();
});
