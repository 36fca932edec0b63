import {EDITABLE_MATTER, ENCRYPTED_MATTER} from '../dev/sample/matters.mjs';
import {getButton} from './support/buttons';
import {expect, test} from './support/fixtures';
import {
  addDocuments,
  chooseMatterAction,
  createPdfUpload,
  importBundle,
} from './support/matters';
import {openBundle, openPage} from './support/viewer';

test('imports a picked bundle and keeps it after a restart', async ({
  app,
  page,
  demoBundles,
}) => {
  await app.signIn();

  await app.pickFiles(
    getButton(page, 'Import bundle file'),
    demoBundles.editable,
  );
  await expect(page.getByRole('dialog')).toContainText(
    /Bundle imported.*29exhibits/,
  );
  await app.reload();

  await page.getByText(EDITABLE_MATTER.title).click();
  await openPage(page, 'C-41', 3);
});

test('asks again after a wrong passphrase', async ({
  app,
  page,
  demoBundles,
}) => {
  await app.signIn();
  await app.openFile(demoBundles.encrypted);
  const field = page.getByLabel('Passphrase', {exact: true});

  await field.fill('wrong');
  await field.press('Enter');
  await expect(page.getByText('That passphrase is wrong.')).toBeVisible();
  await field.fill(ENCRYPTED_MATTER.passphrase);
  await getButton(page, 'Unlock').click();

  await getButton(page, 'Open matter').click();
  await openPage(page, 'C-41', 1);
});

test('shows the passphrase on request', async ({app, page, demoBundles}) => {
  await app.signIn();
  await app.openFile(demoBundles.encrypted);
  const field = page.getByLabel('Passphrase', {exact: true});
  await expect(field).toHaveJSProperty('type', 'password');

  await getButton(page, 'Show passphrase').click();

  await expect(field).toHaveJSProperty('type', 'text');
});

test('shows what a revision changes, and updates the open matter', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);

  await app.openFile(demoBundles.editableRevision2);

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('NewC-49 and R-32');
  await expect(dialog).toContainText('ReplacedC-43');
  await expect(dialog).toContainText('WithdrawnR-9');
  await getButton(page, 'Done').click();
  await openPage(page, 'C-43', 2);
});

test('refuses a corrupt bundle and leaves no matter', async ({app, page}) => {
  await app.signIn();

  await app.openFile({
    name: 'broken.adduce',
    mimeType: '',
    buffer: Buffer.from('PK'),
  });

  await expect(page.getByText('Bundle could not be read')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(page.getByText('No matters yet')).toBeVisible();
});

test('imports a bundle that was opened before sign-in', async ({
  app,
  page,
  demoBundles,
}) => {
  await app.openFile(demoBundles.editable);
  await page.getByRole('dialog').getByRole('button', {name: 'Sign in'}).click();

  await app.signIn();

  await expect(page.getByText('Bundle imported')).toBeVisible();
});

test('adds a late exhibit without a connection', async ({
  app,
  page,
  demoBundles,
}) => {
  await openBundle(app, demoBundles.editable);
  await app.setOffline(true);

  await addDocuments(app, [await createPdfUpload('C-60 Site diary.pdf')]);
  await expect(page.getByLabel('Label', {exact: true})).toHaveValue('C-60');
  await page.getByLabel('Label', {exact: true}).fill('C-61');
  await getButton(page, 'Add document').click();

  await expect(page.getByText('C-61 added')).toBeVisible();
  await openPage(page, 'C-61', 1);
});

test('deletes a matter after asking', async ({app, page, demoBundles}) => {
  await app.signIn();
  await importBundle(app, demoBundles.editable);

  await chooseMatterAction(page, EDITABLE_MATTER.title, 'Delete matter');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No matters yet')).toBeVisible();
});
