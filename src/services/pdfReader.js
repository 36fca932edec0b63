import NativePdfReader from '../../specs/NativePdfReader';
import {getFileUri} from './fileUri';

const MAX_PIXEL_COUNT = 4096 * 4096;

async function renderPage({path, page, region, width, height, outputPath}) {
  if (!(width >= 1 && height >= 1 && width * height <= MAX_PIXEL_COUNT)) {
    throw new RangeError(
      `width × height must be 1 to ${MAX_PIXEL_COUNT} pixels, got ${width} × ${height}`,
    );
  }
  const pixelSize = {width: Math.round(width), height: Math.round(height)};
  await NativePdfReader.renderPage(path, page, region, pixelSize, outputPath);
  return {uri: getFileUri(outputPath)};
}

/** The native module rejects with values of `ErrorCode`. */
export function createPdfReader() {
  return {
    getPageCount: path => NativePdfReader.getPageCount(path),
    getPageSize: (path, page) => NativePdfReader.getPageSize(path, page),
    renderPage,
    getPageWords: (path, page) => NativePdfReader.getPageWords(path, page),
    getPageLinks: (path, page) => NativePdfReader.getPageLinks(path, page),
    closeDocuments: () => NativePdfReader.closeDocuments(),
  };
}
