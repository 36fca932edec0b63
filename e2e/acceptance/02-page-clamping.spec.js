import {expect, test} from '../support/fixtures';
import {submitGoTo, waitForPage} from '../support/viewer';

test('Acceptance 2: "C-41 p9" opens the last page with a toast', async ({
  app,
  page,
}) => {
  await app.openSample();

  await submitGoTo(page, 'C-41 p9');

  await expect(page.getByRole('alert')).toHaveText(
    'C-41 has no page 9. Showing its last page, 5.',
  );
  await waitForPage(page, 'C-41, page 5');
});
