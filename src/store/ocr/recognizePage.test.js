import {JPEG_HEADER_LENGTH} from 'domain/ocr/orientation';
import {createTestServices} from '../../../dev/testing/createTestServices';
import {createTextPdf, rotatePage} from '../../../dev/testing/matterDirectory';
import {createScannedPdf} from '../../../dev/testing/scannedPdf';
import {writeTestFile} from '../../../dev/testing/testBundles';
import {recognizePage} from './recognizePage';

const TEXT = [
  'The jury has reached a unanimous verdict on every question that',
  'the court submitted to it, and asks to return to the courtroom.',
  'The foreperson has signed and dated the special verdict form.',
  'The exhibits that were sent to the jury room are with the clerk,',
  'together with the written instructions that the judge provided.',
].join('\n');

const services = createTestServices();
const imageDirectory = `${services.fileSystem.cacheDirectory}/ocrImages`;

const recognizePdf = pdf =>
  recognizePage(services, {path: writeTestFile(pdf), page: 1}, imageDirectory);
const findWord = (words, text) => words.find(word => word.text === text);

test.each([0, 90, 180, 270])(
  'reads a scan that is turned by %i degrees, and locates its words',
  async rotation => {
    const typedPdf = await createTextPdf([TEXT], page =>
      rotatePage(page, rotation),
    );
    const expectedWord = findWord(
      await services.pdfReader.getPageWords(writeTestFile(typedPdf), 1),
      'unanimous',
    );

    const words = await recognizePdf(
      await createScannedPdf(services, TEXT, {rotation}),
    );

    const word = findWord(words, 'unanimous');
    expect(
      Math.hypot(word.x - expectedWord.x, word.y - expectedWord.y),
    ).toBeLessThan(0.01);
  },
);

test('reads a scan whose only text is a filing stamp, and keeps the stamp once', async () => {
  const stamp = 'Case 1:19-cv-02117 Document 88';

  const words = await recognizePdf(
    await createScannedPdf(services, TEXT, {stamp}),
  );

  expect(words.map(word => word.text).join(' ')).toBe(
    `${stamp} ${TEXT.replaceAll('\n', ' ')}`,
  );
});

test('leaves a short typed page as it is', async () => {
  expect(await recognizePdf(await createTextPdf([TEXT]))).toBeNull();
});

test('leaves no image of the page behind', async () => {
  await recognizePdf(await createTextPdf([TEXT]));

  expect(await services.fileSystem.listDirectory(imageDirectory)).toEqual([]);
});

test('passes only the header of a sideways image through JavaScript', async () => {
  const pdf = await createScannedPdf(services, TEXT, {rotation: 90});
  const readBytes = jest.spyOn(services.fileSystem, 'readBytes');

  await recognizePdf(pdf);

  const lengths = readBytes.mock.calls.map(([, , length]) => length);
  expect(Math.max(...lengths)).toBe(JPEG_HEADER_LENGTH);
});
