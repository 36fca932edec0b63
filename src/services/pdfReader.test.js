import NativePdfReader from '../../specs/NativePdfReader';
import {createBackgroundPdfReader, createPdfReader} from './pdfReader';

jest.mock('../../specs/NativePdfReader', () => ({
  getPageCount: jest.fn(),
  getPageSize: jest.fn(),
  renderPage: jest.fn(),
  getPageWords: jest.fn(async () => []),
  getPageLinks: jest.fn(),
  closeDocuments: jest.fn(),
}));

const region = {x: 0, y: 0.5, width: 1, height: 0.5};

const renderPage = (width, height) =>
  createPdfReader().renderPage({
    path: '/a.pdf',
    page: 3,
    region,
    width,
    height,
    outputPath: '/cache/page 3.jpg',
  });

test('passes a whole number of pixels to the native module', async () => {
  await renderPage(800.4, 599.6);

  expect(NativePdfReader.renderPage).toHaveBeenLastCalledWith(
    false,
    '/a.pdf',
    3,
    region,
    {width: 800, height: 600},
    '/cache/page 3.jpg',
  );
});

test('returns the file URI of outputPath', async () => {
  expect(await renderPage(800, 600)).toEqual({
    uri: 'file:///cache/page%203.jpg',
  });
});

test.each([
  [0, 600],
  [NaN, 600],
  [4097, 4096],
])('rejects an image of %d × %d pixels', async (width, height) => {
  await expect(renderPage(width, height)).rejects.toThrow(RangeError);
});

test('returns a footnote mark as a word of its own', async () => {
  const characterRects = [
    {x: 0.1, y: 0.1, width: 0.01, height: 0.012},
    {x: 0.11, y: 0.098, width: 0.007, height: 0.008},
  ];
  NativePdfReader.getPageWords.mockResolvedValueOnce([
    {text: '37', lineIndex: 0, characterRects},
  ]);

  const words = await createPdfReader().getPageWords('/a.pdf', 3);

  expect(words.map(word => word.text)).toEqual(['3', '7']);
});

describe.each([
  [false, createPdfReader],
  [true, createBackgroundPdfReader],
])('with isBackground %s', (isBackground, createReader) => {
  test.each([
    ['getPageCount', ['/a.pdf']],
    ['getPageSize', ['/a.pdf', 3]],
    ['getPageWords', ['/a.pdf', 3]],
    ['getPageLinks', ['/a.pdf', 3]],
    ['closeDocuments', []],
  ])('%s calls that native reader', async (methodName, args) => {
    await createReader()[methodName](...args);

    expect(NativePdfReader[methodName]).toHaveBeenLastCalledWith(
      isBackground,
      ...args,
    );
  });

  test('renderPage calls that native reader', async () => {
    await createReader().renderPage({
      width: 1,
      height: 1,
      outputPath: '/a.jpg',
    });

    expect(NativePdfReader.renderPage.mock.lastCall[0]).toBe(isBackground);
  });
});
