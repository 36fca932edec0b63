import NativePdfReader from '../../specs/NativePdfReader';
import {createPdfReader} from './pdfReader';

jest.mock('../../specs/NativePdfReader', () => ({renderPage: jest.fn()}));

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
