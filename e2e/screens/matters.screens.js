import {EDITABLE_MATTER, ENCRYPTED_MATTER} from '../../dev/sample/matters.mjs';
import {getButton} from '../support/buttons';
import {addDocuments, createPdfUpload, importBundle} from '../support/matters';
import {expect, test} from '../support/scenes';
import {openBundle} from '../support/viewer';

const LONG_TITLE =
  'Consolidated Trans-Baltic Offshore Wind Transmission Holdings (No. 2) Limited and others v. The Republic of Teval and its Ministry of Energy';

const waitForText = (page, text) => expect(page.getByText(text)).toBeVisible();

/** Makes `fileSystem.hashFile` hang after `pdfCount` PDFs, which holds an import at its checks. */
function stallHashing(page, pdfCount) {
  return page.evaluate(count => {
    const {fileSystem} = window.preview.services;
    const {hashFile} = fileSystem;
    fileSystem.hashFile = path =>
      !path.endsWith('.pdf') || count-- > 0
        ? hashFile(path)
        : new Promise(() => {});
  }, pdfCount);
}

test('matters', async ({app, page, capture, demoBundles}) => {
  await app.signIn();
  await waitForText(page, 'No matters yet');
  await capture('matters-empty');

  await app.openFile(demoBundles.encrypted);
  const field = page.getByLabel('Passphrase', {exact: true});
  await field.fill('wrong');
  await field.press('Enter');
  await waitForText(page, 'That passphrase is wrong.');
  await capture('import-wrong-passphrase');
  await field.fill(ENCRYPTED_MATTER.passphrase);
  await field.press('Enter');
  await waitForText(page, 'Bundle imported');
  await capture('import-done');
  await getButton(page, 'Done').click();

  await importBundle(app, demoBundles.editable);
  await app.dispatch({type: 'bundleImport/sampleImportRequested'});
  await waitForText(page, 'Read-only');
  await capture('matters');

  await getButton(page, `Actions for ${EDITABLE_MATTER.title}`).click();
  await capture('matters-menu');
  await page.getByRole('menuitem', {name: 'Delete matter'}).click();
  await waitForText(page, 'Delete this matter?');
  await capture('matters-delete');
  await getButton(page, 'Cancel').click();

  const [first, ...others] = (await app.getState('matters')).items;
  await app.setDeviceOptions({fontScale: 1.3});
  await app.dispatch({
    type: 'matters/mattersLoaded',
    payload: [
      {
        ...first,
        title: LONG_TITLE,
        caseNumber: 'ICSID Case No. ARB/2026/0147 (consolidated)',
        exhibitCount: 21904,
        pageCount: 241200,
        sizeBytes: 36.1e9,
      },
      ...others,
    ],
  });
  await capture('matters-long-title-large-text');

  await app.dispatch({type: 'matters/mattersLoadFailed'});
  await capture('matters-error');
});

test('import of a revision', async ({app, page, capture, demoBundles}) => {
  await app.signIn();
  await importBundle(app, demoBundles.editable);

  await stallHashing(page, 22);
  await app.openFile(demoBundles.editableRevision2);
  await waitForText(page, /^2\d of \d+$/);
  await capture('import-progress');
  await app.dispatch({type: 'bundleImport/confirmationRequested'});
  await capture('import-same-revision');

  await app.reload();
  await app.openFile(demoBundles.editableRevision2);
  await waitForText(page, 'Matter updated');
  await capture('import-updated');
  await app.setDeviceOptions({fontScale: 1.3});
  await capture('import-updated-large-text');
  await app.setDeviceOptions({fontScale: 1});
  await getButton(page, 'Done').click();

  await app.openFile(demoBundles.editableRevision2);
  await waitForText(page, 'Already on this tablet');
  await capture('import-unchanged');
  await getButton(page, 'Done').click();

  await app.openFile(demoBundles.editable);
  await waitForText(page, 'This bundle is out of date');
  await capture('import-older-revision');
});

test('import refusals', async ({app, page, capture, demoBundles}) => {
  await app.openFile({
    name: 'day-2.adduce',
    mimeType: '',
    buffer: Buffer.from('PK'),
  });
  await waitForText(page, 'Sign in to import this bundle');
  await capture('import-signed-out');

  await page.getByRole('dialog').getByRole('button', {name: 'Sign in'}).click();
  await app.signIn();
  await waitForText(page, 'Bundle could not be read');
  await capture('import-corrupt');

  await app.callService('fileSystem', 'setFreeSpace', 2e6);
  await app.pickFiles(
    getButton(page, 'Choose another file'),
    demoBundles.editable,
  );
  await waitForText(page, 'Not enough storage');
  await capture('import-no-storage');
});

test('late documents', async ({app, page, capture, demoBundles}) => {
  await openBundle(app, demoBundles.editable);

  await addDocuments(app, [
    await createPdfUpload('2022.03.09 C-60 Site diary.pdf'),
    await createPdfUpload('C-41 Letter.pdf'),
    await createPdfUpload('Closing submissions.pdf'),
    {name: 'R-40.pdf', mimeType: 'application/pdf', buffer: Buffer.from('x')},
  ]);
  await waitForText(page, 'R-40.pdf is damaged');
  await page.getByTestId('pdf-preview').locator('img').waitFor();
  await capture('add-documents');

  await getButton(page, 'Add 3 documents').click();
  await waitForText(page, 'Another exhibit has this label.');
  await capture('add-documents-invalid');
  await app.setDeviceOptions({fontScale: 1.3});
  await capture('add-documents-large-text');
});
