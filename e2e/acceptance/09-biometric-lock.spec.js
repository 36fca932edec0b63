import {expect, test} from '../support/fixtures';
import {importLockedMatter} from '../support/lock';
import {getMatterCard} from '../support/matters';
import {getGoToField} from '../support/viewer';

test('Acceptance 9: three failed prompts return to Matters', async ({
  app,
  page,
  demoBundles,
}) => {
  await importLockedMatter(app, demoBundles.editable);
  await app.setDeviceOptions({authenticationResult: 'AUTHENTICATION_REJECTED'});

  await getMatterCard(page).click();

  await expect(page.getByText('You were not recognised.')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Matters'})).toBeVisible();
  await expect(getGoToField(page)).toHaveCount(0);
  const promptTitles = await page.evaluate(
    () => window.preview.services.keychain.promptTitles,
  );
  expect(promptTitles.filter(title => title.startsWith('Unlock'))).toHaveLength(
    3,
  );
});
