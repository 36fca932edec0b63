import {degrees, PDFDocument, StandardFonts} from '@cantoo/pdf-lib';
import {WHOLE_PAGE} from 'domain/viewport';
import {createTextPdf} from './matterDirectory';
import {writeTestFile} from './testBundles';

const PIXELS_PER_POINT = 3;

/**
 * Returns a PDF whose one page is an image of `createTextPdf([text])`.
 * @param {string} [options.stamp] Real text at the top of the page, as a court's filing system adds.
 * @param {0|90|180|270} [options.rotation] The page's /Rotate.
 */
export async function createScannedPdf(
  {pdfReader, fileSystem},
  text,
  {stamp = '', rotation = 0} = {},
) {
  const path = writeTestFile(await createTextPdf([text]));
  const {width, height} = await pdfReader.getPageSize(path, 1);
  const outputPath = `${fileSystem.cacheDirectory}/scan.jpg`;
  await pdfReader.renderPage({
    path,
    page: 1,
    region: WHOLE_PAGE,
    width: width * PIXELS_PER_POINT,
    height: height * PIXELS_PER_POINT,
    outputPath,
  });
  const jpeg = await fileSystem.readBytes(
    outputPath,
    0,
    await fileSystem.getFileSize(outputPath),
  );

  const pdf = await PDFDocument.create({updateMetadata: false});
  const page = pdf.addPage([width, height]);
  page.drawImage(await pdf.embedJpg(Uint8Array.from(jpeg)), {width, height});
  page.drawText(stamp, {
    x: 100,
    y: height - 20,
    size: 10,
    font: await pdf.embedFont(StandardFonts.Helvetica),
  });
  page.setRotation(degrees(rotation));
  return pdf.save();
}
