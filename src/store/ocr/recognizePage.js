import {clamp} from 'domain/clamp';
import {mergeRecognizedWords} from 'domain/ocr/mergeWords';
import {
  countPlausibleCharacters,
  isPlausibleReading,
  rotateJpeg,
  unrotateWord,
} from 'domain/ocr/orientation';
import {createWholePageRequest} from 'domain/pageImage';
import {RenderPriority} from 'store/pageCache/imageCache';

// 216 dpi, which gives 10-point type the 16 pixels a character that ML Kit asks for.
const PIXELS_PER_POINT = 3;
const MIN_LONG_EDGE = 1600;
const MAX_LONG_EDGE = 3600;
const FALLBACK_ROTATIONS = [90, 270, 180];

async function recognizeRotatedImage(services, image, rotation) {
  const {fileSystem, textRecognizer} = services;
  const {path, width, height} = image;
  const byteCount = await fileSystem.getFileSize(path);
  const jpeg = await fileSystem.readBytes(path, 0, byteCount);
  const rotatedPath = path.replace(/\.jpg$/, `-${rotation}.jpg`);
  try {
    await fileSystem.writeBytes(rotatedPath, rotateJpeg(jpeg, rotation));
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

/** Returns the words of the page that `source` names, or null if its embedded text is all there is. */
export async function recognizePage({services, pageCache}, source) {
  const {width, height} = await pageCache.getPageSize(source);
  const longEdge = Math.max(width, height) * PIXELS_PER_POINT;
  const lease = pageCache.acquireImage(
    createWholePageRequest(
      source,
      clamp(longEdge, MIN_LONG_EDGE, MAX_LONG_EDGE),
    ),
    RenderPriority.BACKGROUND,
  );
  try {
    const recognizedWords = await recognizeImage(services, await lease.promise);
    const embeddedWords = await services.pdfReader.getPageWords(
      source.path,
      source.page,
    );
    return mergeRecognizedWords(embeddedWords, recognizedWords);
  } finally {
    // The image may be of a closed or locked matter, and must not evict the Viewer's.
    await lease.discard();
  }
}
