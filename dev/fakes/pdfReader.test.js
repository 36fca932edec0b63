import {degrees, PDFDocument, rgb} from '@cantoo/pdf-lib';
import {ErrorCode} from 'services/errorCodes';
import {createTestServices} from '../testing/createTestServices';
import {requireWithNode} from './node/requireWithNode';

const {createCanvas, loadImage} = requireWithNode('@napi-rs/canvas');

/** A 400 × 200 crop box with a black square at its bottom left, displayed turned by 90°. */
async function createRotatedPdf() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 600]);
  page.setCropBox(100, 100, 400, 200);
  page.setRotation(degrees(90));
  page.drawRectangle({
    x: 100,
    y: 100,
    width: 50,
    height: 50,
    color: rgb(0, 0, 0),
  });
  page.drawText('Notice', {x: 300, y: 200, size: 20});
  return pdf;
}

async function storeFile(bytes) {
  const {fileSystem, pdfReader} = createTestServices();
  const path = `${fileSystem.dataDirectory}/exhibit.pdf`;
  await fileSystem.writeBytes(path, bytes);
  return {fileSystem, pdfReader, path};
}

const storeRotatedPdf = async () =>
  storeFile(await (await createRotatedPdf()).save());

describe('fake pdfReader', () => {
  test('reports the size of the crop box after rotation', async () => {
    const {pdfReader, path} = await storeRotatedPdf();

    expect(await pdfReader.getPageSize(path, 1)).toEqual({
      width: 200,
      height: 400,
    });
  });

  test('locates a word on the page as displayed', async () => {
    const {pdfReader, path} = await storeRotatedPdf();

    expect(await pdfReader.getPageWords(path, 1)).toMatchObject([
      {text: 'Notice', x: expect.closeTo(0.48, 1), y: expect.closeTo(0.5, 2)},
    ]);
  });

  test('fills the image with the requested region', async () => {
    const {fileSystem, pdfReader, path} = await storeRotatedPdf();
    const outputPath = `${fileSystem.cacheDirectory}/region.jpg`;
    const region = {x: 0.125, y: 0.0625, width: 0.25, height: 0.125};

    await pdfReader.renderPage({
      path,
      page: 1,
      region,
      width: 100,
      height: 100,
      outputPath,
    });

    const context = createCanvas(100, 100).getContext('2d');
    context.drawImage(await loadImage(outputPath), 0, 0);
    const isBlack = (x, y) => context.getImageData(x, y, 1, 1).data[0] < 128;
    expect([isBlack(47, 47), isBlack(53, 47), isBlack(47, 53)]).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('rejects a PDF with a user password with PASSWORD_REQUIRED', async () => {
    const pdf = await createRotatedPdf();
    pdf.encrypt({userPassword: 'user', ownerPassword: 'owner'});
    const {pdfReader, path} = await storeFile(await pdf.save());

    await expect(pdfReader.getPageCount(path)).rejects.toMatchObject({
      code: ErrorCode.PASSWORD_REQUIRED,
    });
  });

  test('rejects a file that is not a PDF with UNREADABLE_PDF', async () => {
    const {pdfReader, path} = await storeFile(Buffer.from('not a PDF'));

    await expect(pdfReader.getPageCount(path)).rejects.toMatchObject({
      code: ErrorCode.UNREADABLE_PDF,
    });
  });
});
