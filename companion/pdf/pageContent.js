// Reads the text, words and links of a pdf.js page. It imports neither pdf.js nor a Node
// module, so it runs in Node and in a browser.
import {clamp} from '../../src/domain/clamp.js';
import {getBoundingRect} from '../../src/domain/pageText.js';

// A word's box extends this far above and below the baseline, in units of the font size.
const ASCENT = 0.85;
const DESCENT = 0.22;
const DEFAULT_GLYPH_WIDTH = 0.5;
const DEFAULT_SPACE_WIDTH = 0.27;
const GLYPH_UNITS_PER_EM = 1000;
/** An item further than this from the end of the previous one, in font sizes, starts a word. */
const MAX_GAP_WITHIN_WORD = 0.15;
/** A superscript stays on its line; a baseline shift above this, in font sizes, starts a line. */
const MAX_BASELINE_SHIFT = 0.6;
const MIN_SUPERSCRIPT_SHIFT = 0.2;

/** Converts PDF user-space `points` to their bounding rect in fractions of the displayed page. */
function convertToPageRect(points, viewport) {
  return getBoundingRect(
    points.map(point => {
      const [x, y] = viewport.convertToViewportPoint(...point);
      return {
        x: clamp(x / viewport.width, 0, 1),
        y: clamp(y / viewport.height, 0, 1),
        width: 0,
        height: 0,
      };
    }),
  );
}

/** Returns the origin of a text item, the unit vector of its baseline and its font size. */
function getBaseline({transform: [a, b, c, d, x, y]}) {
  const length = Math.hypot(a, b) || 1;
  return {x, y, dx: a / length, dy: b / length, fontSize: Math.hypot(c, d)};
}

function getSeparator(previousItem, item) {
  const previous = getBaseline(previousItem);
  const {x, y, fontSize} = getBaseline(item);
  const scale = Math.max(previous.fontSize, fontSize);
  const along = (x - previous.x) * previous.dx + (y - previous.y) * previous.dy;
  const shift = Math.abs(
    (y - previous.y) * previous.dx - (x - previous.x) * previous.dy,
  );
  if (shift > scale * MAX_BASELINE_SHIFT) {
    return '\n';
  }
  // A footnote mark is a word of its own: "C-41" with the mark 2 is not "C-412".
  const isSeparateWord =
    shift > scale * MIN_SUPERSCRIPT_SHIFT ||
    Math.abs(along - previousItem.width) > scale * MAX_GAP_WITHIN_WORD;
  return isSeparateWord ? ' ' : '';
}

/** Returns the visible text items, each with the `separator` that precedes it. */
async function getTextRuns(page) {
  const {items} = await page.getTextContent();
  const runs = [];
  let hasPendingSpace = false;
  for (const item of items) {
    if (item.str.trim() === '') {
      hasPendingSpace ||= item.str !== '';
      continue;
    }
    const separator =
      runs.length > 0 ? getSeparator(runs.at(-1).item, item) : '';
    runs.push({item, separator: separator || (hasPendingSpace ? ' ' : '')});
    hasPendingSpace = false;
  }
  return runs;
}

/**
 * Returns the text of `page`, with "\n" between lines, and as `bodyText` the part of it that
 * is not within `marginFraction` of an edge.
 */
export async function getPageText(page, marginFraction) {
  const runs = await getTextRuns(page);
  const [left, bottom, right, top] = page.view;
  const isInsideMargins = (value, start, end) =>
    Math.min(value - start, end - value) > (end - start) * marginFraction;
  const bodyRuns = runs.filter(({item}) => {
    const {x, y, dx, dy} = getBaseline(item);
    return Math.abs(dx) > Math.abs(dy)
      ? isInsideMargins(y, bottom, top)
      : isInsideMargins(x, left, right);
  });
  const joinRuns = textRuns =>
    textRuns
      .map(({item, separator}) => separator + item.str)
      .join('')
      .trim();
  return {text: joinRuns(runs), bodyText: joinRuns(bodyRuns)};
}

/** Returns each font's character widths in font sizes, which `getTextContent` does not report. */
async function getGlyphWidths(page, OPS) {
  const {fnArray, argsArray} = await page.getOperatorList();
  const widthsByFont = new Map();
  const savedWidths = [];
  let widths = new Map();
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) {
      savedWidths.push(widths);
    } else if (operator === OPS.restore) {
      widths = savedWidths.pop() ?? widths;
    } else if (operator === OPS.setFont) {
      const [fontName] = argsArray[index];
      widths = widthsByFont.get(fontName) ?? new Map();
      widthsByFont.set(fontName, widths);
    } else if (operator === OPS.showText) {
      for (const glyph of argsArray[index][0]) {
        if (glyph?.width > 0) {
          widths.set(glyph.unicode, glyph.width / GLYPH_UNITS_PER_EM);
        }
      }
    }
  });
  return widthsByFont;
}

/** Returns the distance along the baseline of each character boundary of `item`. */
function getCharacterOffsets(item, glyphWidths) {
  const characters = item.str.split('');
  const horizontalSize = Math.hypot(item.transform[0], item.transform[1]);
  const widths = characters.map(
    character =>
      horizontalSize *
      (glyphWidths?.get(character) ??
        (character === ' ' ? DEFAULT_SPACE_WIDTH : DEFAULT_GLYPH_WIDTH)),
  );
  const naturalWidth = widths.reduce((total, width) => total + width, 0);
  const spaceCount = characters.filter(character => character === ' ').length;
  // Justification widens the spaces only; any other difference scales every character.
  const isJustified = spaceCount > 0 && item.width > naturalWidth;
  const extraSpace = isJustified ? (item.width - naturalWidth) / spaceCount : 0;
  const scale = isJustified ? 1 : item.width / naturalWidth || 0;
  const offsets = [0];
  widths.forEach((width, index) => {
    const extra = characters[index] === ' ' ? extraSpace : 0;
    offsets.push(offsets[index] + width * scale + extra);
  });
  return item.dir === 'rtl'
    ? offsets.map(offset => item.width - offset)
    : offsets;
}

function getCornerPoints(item, startOffset, endOffset) {
  const {x, y, dx, dy, fontSize} = getBaseline(item);
  return [startOffset, endOffset].flatMap(along =>
    [ASCENT * fontSize, -DESCENT * fontSize].map(up => [
      x + along * dx - up * dy,
      y + along * dy + up * dx,
    ]),
  );
}

/**
 * Returns the words of `page` in content order, in fractions of the page as displayed.
 * @param OPS The `OPS` export of pdf.js.
 * @returns {Promise<{text: string, lineIndex: number, x: number, y: number, width: number, height: number}[]>}
 */
export async function getPageWords(page, OPS) {
  const runs = await getTextRuns(page);
  if (runs.length === 0) {
    return [];
  }
  const widthsByFont = await getGlyphWidths(page, OPS);
  const words = [];
  let lineIndex = 0;
  let isWordOpen = false;
  for (const {item, separator} of runs) {
    lineIndex += separator === '\n' ? 1 : 0;
    const offsets = getCharacterOffsets(item, widthsByFont.get(item.fontName));
    for (const {0: text, index} of item.str.matchAll(/\S+/g)) {
      const points = getCornerPoints(
        item,
        offsets[index],
        offsets[index + text.length],
      );
      if (isWordOpen && separator === '' && index === 0) {
        words.at(-1).text += text;
        words.at(-1).points.push(...points);
      } else {
        words.push({text, lineIndex, points});
      }
    }
    isWordOpen = !/\s$/.test(item.str);
  }
  const viewport = page.getViewport({scale: 1});
  return words.map(({points, ...word}) => ({
    ...word,
    ...convertToPageRect(points, viewport),
  }));
}

/**
 * Returns the links of `page` to a URL or another file. For a file, `uri` is its path as
 * written, followed by "#" and the destination, if the link has one.
 * @returns {Promise<{rect: object, uri: string}[]>}
 */
export async function getPageLinks(page) {
  const annotations = await page.getAnnotations();
  const viewport = page.getViewport({scale: 1});
  return annotations
    .filter(({subtype, unsafeUrl}) => subtype === 'Link' && unsafeUrl)
    .map(({rect, unsafeUrl}) => ({
      rect: convertToPageRect([rect.slice(0, 2), rect.slice(2)], viewport),
      uri: unsafeUrl,
    }));
}
