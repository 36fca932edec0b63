/** Reading a scan that lies on its side. Rotations are clockwise degrees. */

const EXIF_ORIENTATIONS = {90: 6, 180: 3, 270: 8};
const START_OF_IMAGE_LENGTH = 2;
const JFIF_MARKER = 0xe0;
const EXIF_MARKER = 0xe1;
const COMMENT_MARKER = 0xfe;

/** The JFIF and EXIF segments of a rendered page end within this many bytes. */
export const JPEG_HEADER_LENGTH = 4096;

// A number, a word of a script without case, or a word in one of the usual letter cases.
const PLAUSIBLE_WORD =
  /^[("'‘“$£€]?(?:\d[\d.,:/-]*\d|\p{Lo}[\p{Lo}\p{M}]+|\p{Lu}?\p{Ll}{3,}|\p{Lu}{4,})[.,;:)"'’”]*$/u;

// Upright scans score 0.7 or more, and upside-down ones 0.4 or less.
const MIN_PLAUSIBLE_RATIO = 0.55;

const countCharacters = words =>
  words.reduce((sum, word) => sum + word.text.length, 0);

/** Counts the characters of those `words` that look like text rather than misread shapes. */
export function countPlausibleCharacters(words) {
  return countCharacters(words.filter(word => PLAUSIBLE_WORD.test(word.text)));
}

export function isPlausibleReading(words) {
  return (
    countPlausibleCharacters(words) >
    countCharacters(words) * MIN_PLAUSIBLE_RATIO
  );
}

function createExifSegment(rotation) {
  const marker = [0xff, EXIF_MARKER, 0, 34];
  const identifier = [0x45, 0x78, 0x69, 0x66, 0, 0];
  const bigEndianTiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const entryCount = [0, 1];
  // Tag 0x0112 (Orientation), type SHORT, count 1, value.
  const entry = [
    1,
    0x12,
    0,
    3,
    0,
    0,
    0,
    1,
    0,
    EXIF_ORIENTATIONS[rotation],
    0,
    0,
  ];
  const nextDirectoryOffset = [0, 0, 0, 0];
  return [
    ...marker,
    ...identifier,
    ...bigEndianTiffHeader,
    ...entryCount,
    ...entry,
    ...nextDirectoryOffset,
  ];
}

/**
 * Returns the bytes that, followed by a whole JPEG file, make a decoder turn it by `rotation`: an
 * EXIF orientation, then a comment that encloses the file's own start marker and metadata.
 * `jpegHeader` is the file's first JPEG_HEADER_LENGTH bytes.
 */
export function createRotationPrefix(jpegHeader, rotation) {
  let bodyStart = START_OF_IMAGE_LENGTH;
  while ([JFIF_MARKER, EXIF_MARKER].includes(jpegHeader[bodyStart + 1])) {
    bodyStart +=
      2 + jpegHeader[bodyStart + 2] * 256 + jpegHeader[bodyStart + 3];
  }
  // A segment's length includes its own two bytes.
  const commentLength = 2 + bodyStart;
  return Uint8Array.of(
    ...jpegHeader.subarray(0, START_OF_IMAGE_LENGTH),
    ...createExifSegment(rotation),
    ...[
      0xff,
      COMMENT_MARKER,
      Math.floor(commentLength / 256),
      commentLength % 256,
    ],
  );
}

/** Converts a word's rect on an image that was turned by `rotation` to fractions of the page. */
export function unrotateWord(word, rotation) {
  const {x, y, width, height} = word;
  const rect = {
    90: {x: y, y: 1 - x - width, width: height, height: width},
    180: {x: 1 - x - width, y: 1 - y - height},
    270: {x: 1 - y - height, y: x, width: height, height: width},
  }[rotation];
  return {...word, ...rect};
}
