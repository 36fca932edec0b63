import {DAY_MS} from '../../src/domain/licence';
import {expect, test} from '../support/fixtures';
import {drawLine, getMarkupShapes, openWithTool} from '../support/markup';

test('Acceptance 11: drawing on trial day 15 shows the read-only notice with licence options', async ({
  app,
  page,
  demoBundles,
}) => {
  await openWithTool(app, demoBundles.editable, 'Pen');
  await app.advanceTime(14.5 * DAY_MS);
  await expect
    .poll(async () => {
      const {record} = await app.getState('licence');
      return record.licenceTime - record.trialStartedAt;
    })
    .toBeGreaterThan(14 * DAY_MS);

  await drawLine(app);

  const notice = page.getByRole('dialog', {name: 'This matter is read-only'});
  await expect(notice).toContainText('Your trial has ended.');
  await expect(notice.getByRole('button')).toHaveText([
    'Buy the add-on',
    'Restore purchase',
    'Add licence',
    'Close',
  ]);
  await expect(getMarkupShapes(page)).toHaveCount(0);
});
