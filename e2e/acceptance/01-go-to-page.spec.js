import {expect, test} from '../support/fixtures';
import {submitGoTo, waitForPage} from '../support/viewer';

test('Acceptance 1: "C-41, 3" shows page 3 of C-41', async ({app, page}) => {
  await app.openSample();

  await submitGoTo(page, 'C-41, 3');

  await waitForPage(page, 'C-41, page 3');
  await expect(page.getByTestId('viewer-heading')).toContainText('page 3 of 5');
});
