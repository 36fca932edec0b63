import {pressButton} from '../support/buttons';
import {expect, test} from '../support/fixtures';
import {openBundle} from '../support/viewer';

test('Acceptance 6: starting the Respondent pauses the Claimant at 2:00', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);
  await pressButton(page, 'Clock');
  const claimant = page.getByRole('group', {name: 'Claimant'});
  const startTime = Date.now();

  await page.clock.setFixedTime(startTime);
  await pressButton(page, 'Start Claimant');
  await expect(claimant).toContainText('Running');
  await page.clock.setFixedTime(startTime + 120_000);
  await pressButton(page, 'Start Respondent');

  await expect(claimant.getByRole('timer')).toHaveText('2:00');
  await expect(claimant).toContainText('Paused');
  await expect(page.getByRole('group', {name: 'Respondent'})).toContainText(
    'Running',
  );
});
