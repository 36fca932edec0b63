import {EDITABLE_MATTER} from '../dev/sample/matters.mjs';
import {pressButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {chooseMatterAction, getMatterCard} from './support/matters';
import {downloadMatter, publishInMemory} from './support/sharing';

const {title} = EDITABLE_MATTER;

test.use({appOptions: {batteryLevel: 0.1}});

test.beforeEach(async ({app, demoBundles}) => {
  await app.signIn();
  await publishInMemory(app, demoBundles.editable, EDITABLE_MATTER);
});

test('a card shows an update, which starts only when it is chosen', async ({
  app,
  page,
  demoBundles,
}) => {
  await downloadMatter(page, EDITABLE_MATTER);
  await app.callService('appState', 'setState', 'background');
  await publishInMemory(app, demoBundles.editableRevision2, {
    ...EDITABLE_MATTER,
    revision: 2,
  });
  await app.callService('appState', 'setState', 'active');

  const card = getMatterCard(page, EDITABLE_MATTER);
  await expect(card).toContainText('Update available');
  expect(await app.getState('download')).toEqual({});

  await chooseMatterAction(page, title, 'Download update');
  await expect(page.getByText('Matter updated')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Matters');
  await expect(card).not.toContainText('Update available');
});

test('a lack of storage is reported before the download, which works once there is space', async ({
  app,
  page,
}) => {
  await app.callService('fileSystem', 'setFreeSpace', 2e6);
  await pressButton(page, 'Download');

  await pressButton(page, `Download: ${title}`);
  await expect(page.getByRole('alert')).toContainText('Not enough storage');

  await app.callService('fileSystem', 'setFreeSpace', 2e9);
  await pressButton(page, `Try again: ${title}`);
  await expect(page.getByText('Bundle imported')).toBeVisible();
});
