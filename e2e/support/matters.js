import {PDFDocument} from '@cantoo/pdf-lib';
import {EDITABLE_MATTER} from '../../dev/sample/matters.mjs';

export const getMatterCard = (page, {title} = EDITABLE_MATTER) =>
  page.getByRole('button', {name: new RegExp(`${title}.*exhibits`)});

/** Opens the plain bundle at `bundlePath` with the app and dismisses the result. */
export async function importBundle(app, bundlePath) {
  await app.openFile(bundlePath);
  await app.page.getByRole('button', {name: 'Done'}).click();
}

/** Picks the bundle at `bundlePath` with the button on Matters. */
export function pickBundle(app, bundlePath) {
  return app.pickFiles(
    app.page.getByRole('button', {name: 'Import bundle file'}).first(),
    bundlePath,
  );
}

export async function chooseMatterAction(page, title, name) {
  await page.getByRole('button', {name: `Actions for ${title}`}).click();
  await page.getByRole('menuitem', {name}).click();
}

/** Returns a one-page PDF in the form that a file chooser takes. */
export async function createPdfUpload(name) {
  const pdf = await PDFDocument.create();
  const lines = Array(14).fill(
    'The gearbox was inspected on site and found worn.',
  );
  pdf
    .addPage()
    .drawText([name, '', ...lines].join('\n'), {x: 60, y: 760, size: 18});
  const buffer = Buffer.from(await pdf.save());
  return {name, mimeType: 'application/pdf', buffer};
}

/** Picks `files` with the button in the Exhibits panel. */
export function addDocuments(app, files) {
  return app.pickFiles(
    app.page.getByRole('button', {name: 'Add documents'}),
    files,
  );
}
