import {Platform} from 'react-native';
import {splitFootnoteMarks} from 'domain/citation/footnoteMarks';
import NativePdfReader from '../../specs/NativePdfReader';
import {getFileUri} from './fileUri';

const MAX_PIXEL_COUNT = 4096 * 4096;

async function renderPage(isBackground, request) {
  const {path, page, region, width, height, outputPath} = request;
  if (!(width >= 1 && height >= 1 && width * height <= MAX_PIXEL_COUNT)) {
    throw new RangeError(
      `width × height must be 1 to ${MAX_PIXEL_COUNT} pixels, got ${width} × ${height}`,
    );
  }
  const pixelSize = {width: Math.round(width), height: Math.round(height)};
  await NativePdfReader.renderPage(
    isBackground,
    path,
    page,
    region,
    pixelSize,
    outputPath,
  );
  return {uri: getFileUri(outputPath)};
}

async function getPageWords(isBackground, path, page) {
  const words = await NativePdfReader.getPageWords(isBackground, path, page);
  return splitFootnoteMarks(words, {
    hasGlyphSizedBoxes: Platform.OS === 'android',
  });
}

/** The native module rejects with values of `ErrorCode`. */
function createReader({isBackground}) {
  return {
    getPageCount: path => NativePdfReader.getPageCount(isBackground, path),
    getPageSize: (path, page) =>
      NativePdfReader.getPageSize(isBackground, path, page),
    renderPage: request => renderPage(isBackground, request),
    getPageWords: (path, page) => getPageWords(isBackground, path, page),
    getPageLinks: (path, page) =>
      NativePdfReader.getPageLinks(isBackground, path, page),
    closeDocuments: () => NativePdfReader.closeDocuments(isBackground),
  };
}

export const createPdfReader = () => createReader({isBackground: false});

/** A second reader, at low CPU priority. No call of `pdfReader` waits for one of its calls. */
export const createBackgroundPdfReader = () =>
  createReader({isBackground: true});
