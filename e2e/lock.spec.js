import {EDITABLE_MATTER} from '../dev/sample/matters.mjs';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  getLockToggle,
  importLockedMatter,
  spendTimeInBackground,
} from './support/lock';
import {getMatterCard} from './support/matters';
import {
  addStops,
  isBlack,
  pollPixelFraction,
  presentPage,
} from './support/presenting';
import {openPage, submitGoTo, waitForPage} from './support/viewer';

const getLockHeading = page =>
  page.getByRole('heading', {name: 'This matter is locked'});

async function openStopNoteEditor(page) {
  await addStops(page, [['C-41', 3]]);
  await pressButton(
    page.getByRole('region', {name: 'Hearing list'}),
    'Add a note',
  );
}

test.beforeEach(({app, demoBundles}) =>
  importLockedMatter(app, demoBundles.editable),
);

test('a re-locked matter leaves no page, menu or toast on screen', async ({
  app,
  page,
}) => {
  await getMatterCard(page).click();
  await submitGoTo(page, 'C-41, 9');
  await waitForPage(page, 'C-41, page 5');
  await page.getByRole('button', {name: 'More actions'}).click();

  await spendTimeInBackground(app, 60000);

  await expect(getLockHeading(page)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('C-41');
  await expect(page.locator('img, [role=menu], [role=alert]')).toHaveCount(0);
});

test('unlocking returns to the same page', async ({app, page}) => {
  await getMatterCard(page).click();
  await openPage(page, 'C-41', 3);
  await spendTimeInBackground(app, 60000);

  await page.getByRole('button', {name: 'Unlock'}).click();

  await waitForPage(page, 'C-41, page 3');
});

for (const [noteKind, openEditor, fieldName] of [
  ['an exhibit', page => pressButton(page, 'Note'), 'Your note'],
  ['a stop', openStopNoteEditor, 'Note'],
]) {
  test(`unlocking returns to the note being typed on ${noteKind}`, async ({
    app,
    page,
  }) => {
    const field = page.getByRole('textbox', {name: fieldName, exact: true});
    await getMatterCard(page).click();
    await openPage(page, 'C-41', 3);
    await openEditor(page);
    await field.pressSequentially('Ask about the storm');
    await spendTimeInBackground(app, 60000);

    await pressButton(page, 'Unlock');

    await expect(field).toHaveValue('Ask about the storm');
  });
}

test('a link that launches the app respects the lock', async ({app, page}) => {
  await app.setDeviceOptions({
    authenticationResult: 'AUTHENTICATION_LOCKED_OUT',
  });

  await app.reload({
    link: `app://matter/${EDITABLE_MATTER.id}/exhibit/C-41?page=3`,
  });

  await expect(page.getByText('Too many tries.')).toBeVisible();
  await expect(getMatterCard(page)).toBeVisible();
});

test('Settings disables the lock and explains why when nothing is enrolled', async ({
  app,
  page,
}) => {
  await getLockToggle(page).click();
  await expect(getLockToggle(page)).not.toBeChecked();
  await app.callService('keychain', 'setBiometryType', null);
  await spendTimeInBackground(app, 0);

  await page.getByRole('button', {name: 'Settings'}).click();

  await expect(
    page.getByRole('switch', {name: 'Lock with fingerprint or face'}),
  ).toBeDisabled();
  await expect(
    page.getByText('first set up a fingerprint or face'),
  ).toBeVisible();
});

test('the display goes black when the matter re-locks', async ({app, page}) => {
  await getMatterCard(page).click();
  const displayPage = await presentPage(app, 'C-41', 3);

  await spendTimeInBackground(app, 60000);

  await pollPixelFraction(displayPage, isBlack).toBe(1);
});
