import {clamp} from 'domain/clamp';
import {mergeRecognizedWords} from 'domain/ocr/mergeWords';
import {
  countPlausibleCharacters,
  createRotationPrefix,
  isPlausibleReading,
  JPEG_HEADER_LENGTH,
  unrotateWord,
} from 'domain/ocr/orientation';
import {createWholePageRequest, getImageSize} from 'domain/pageImage';

// 216 dpi, which gives 10-point type the 16 pixels a character that ML Kit asks for.
const PIXELS_PER_POINT = 3;
const MIN_LONG_EDGE = 1600;
const MAX_LONG_EDGE = 3600;
const FALLBACK_ROTATIONS = [90, 270, 180];

async function recognizeRotatedImage(services, image, rotation) {
  const {fileSystem, textRecognizer} = services;
  const {path, width, height} = image;
  const header = await fileSystem.readBytes(path, 0, JPEG_HEADER_LENGTH);
  const rotatedPath = path.replace(/\.jpg$/, `-${rotation}.jpg`);
  try {
    // Native code copies the image, so that its megabytes do not occupy the JavaScript thread.
    await fileSystem.writeBytes(
      rotatedPath,
      createRotationPrefix(header, rotation),
    );
    await fileSystem.appendFile(rotatedPath, path);
    const words = await textRecognizer.recognizeWords(
      rotatedPath,
      rotation === 180 ? {width, height} : {width: height, height: width},
    );
    return words.map(word => unrotateWord(word, rotation));
  } finally {
    await fileSystem.remove(rotatedPath);
  }
}

/** Reads `image` upright. If that gives no plausible text, returns the best of all four rotations. */
async function recognizeImage(services, image) {
  const {path, width, height} = image;
  let bestWords = await services.textRecognizer.recognizeWords(path, {
    width,
    height,
  });
  if (isPlausibleReading(bestWords)) {
    return bestWords;
  }
  for (const rotation of FALLBACK_ROTATIONS) {
    const words = await recognizeRotatedImage(services, image, rotation);
    if (countPlausibleCharacters(words) > countPlausibleCharacters(bestWords)) {
      bestWords = words;
    }
  }
  return bestWords;
}

async function renderImage({backgroundPdfReader}, source, outputPath) {
  const {path, page} = source;
  const pageSize = await backgroundPdfReader.getPageSize(path, page);
  const longEdge = Math.max(pageSize.width, pageSize.height) * PIXELS_PER_POINT;
  const request = createWholePageRequest(
    source,
    clamp(longEdge, MIN_LONG_EDGE, MAX_LONG_EDGE),
  );
  const size = getImageSize(pageSize, request);
  await backgroundPdfReader.renderPage({
    path,
    page,
    region: request.region,
    ...size,
    outputPath,
  });
  return {path: outputPath, ...size};
}

/**
 * Returns the words of the page that `source` names, or null if its embedded text is all there is.
 * Temporary images go in `imageDirectory`.
 */
export async function recognizePage(services, source, imageDirectory) {
  const {backgroundPdfReader, crypto, fileSystem} = services;
  const imagePath = `${imageDirectory}/${crypto.randomUUID()}.jpg`;
  await fileSystem.makeDirectory(imageDirectory);
  try {
    const image = await renderImage(services, source, imagePath);
    const recognizedWords = await recognizeImage(services, image);
    const embeddedWords = await backgroundPdfReader.getPageWords(
      source.path,
      source.page,
    );
    return mergeRecognizedWords(embeddedWords, recognizedWords);
  } finally {
    // The image may be of a closed or locked matter.
    await fileSystem.remove(imagePath);
  }
}
