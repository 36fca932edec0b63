import {groupBy} from '../groupBy.js';
import {getBottom, getMedian, getRight, measureLines} from './pageLines.js';
import {compilePattern, PAGE_KEYWORD} from './patterns.js';
import {BLOCK_SEPARATOR} from './textBlocks.js';

// A pitch is the vertical distance between two lines. These limits are in line heights.
const MIN_PITCH = 0.5;
const MAX_SINGLE_SPACED_PITCH = 1.75;
const MAX_PITCH = 3.5;
const MIN_SUPERSCRIPT_RISE = 0.33;
const MAX_SUPERSCRIPT_HEIGHT = 0.8;
// These are ratios to the same measure of an adjacent line.
const MAX_PITCH_RATIO = 1.25;
const PITCH_TOLERANCE = 0.08;
const MIN_SIZE_RATIO = 0.93;
// These are in character widths.
const ALIGNMENT_TOLERANCE = 1;
const MAX_INDENT = 12;
const MAX_UNUSED_WIDTH = 4;
/** A gap above this multiple of the line's median gap is a tab: two spaces stay below it. */
const MAX_GAP_RATIO = 2.5;
/** A shorter line has too few characters to show its font size. */
const MIN_MEASURABLE_CHARACTER_COUNT = 15;

const NUMBER_PATTERN = /^\d{1,5}$/;
const BLOCK_NUMBER_PATTERN = /^(\d{1,5})([.)]?) /;
const PUNCTUATED_NUMBER_PATTERN = /^\d{1,5}[.)]/;
const PAGE_KEYWORD_PATTERN = compilePattern(`^${PAGE_KEYWORD}$`);
const FOOTER_PATTERN = /^(?:page )?\d{1,5}(?: ?(?:of|\/) ?\d{1,5})?$/i;

const getPitch = (upper, lower) =>
  upper && lower ? lower.baseline - upper.baseline : 0;

const isMeasurable = line =>
  line?.characterCount >= MIN_MEASURABLE_CHARACTER_COUNT;

function isSuperscriptNumber(word, adjacentWord, line) {
  return (
    NUMBER_PATTERN.test(word.text) &&
    Boolean(adjacentWord) &&
    word.height < line.height * MAX_SUPERSCRIPT_HEIGHT &&
    getBottom(adjacentWord) - getBottom(word) >
      line.height * MIN_SUPERSCRIPT_RISE
  );
}

function hasTabAfterNumber({text, words, characterWidth}) {
  const [firstGap, ...otherGaps] = words
    .slice(1)
    .map((word, index) => word.x - getRight(words[index]));
  const usualGap = getMedian(otherGaps) ?? characterWidth;
  return /^[\d.)]+ /.test(text) && firstGap > usualGap * MAX_GAP_RATIO;
}

/** Returns the `lines` that start with a number whose predecessor or successor starts an aligned line. */
function findEnumeratedLines(lines) {
  const getKey = (line, step) => {
    const [, digits, punctuation] = BLOCK_NUMBER_PATTERN.exec(line.text);
    return `${Number(digits) + step}${punctuation}`;
  };
  const numberedLines = lines.filter(line =>
    BLOCK_NUMBER_PATTERN.test(line.text),
  );
  const linesByKey = groupBy(numberedLines, line => getKey(line, 0));
  const hasSibling = (line, step) =>
    linesByKey
      .get(getKey(line, step))
      ?.some(
        sibling =>
          Math.abs(sibling.x - line.x) <
          line.characterWidth * ALIGNMENT_TOLERANCE,
      );
  return new Set(
    numberedLines.filter(line => hasSibling(line, -1) || hasSibling(line, 1)),
  );
}

/** Whether `lower` is not the next row of `upper`, judged by the spacing of the lines around them. */
function isDetached([above, upper, lower, below]) {
  const pitch = getPitch(upper, lower);
  const height = Math.max(upper.height, lower.height);
  const usualPitch = Math.max(getPitch(above, upper), getPitch(lower, below));
  return (
    pitch < height * MIN_PITCH ||
    pitch > height * MAX_PITCH ||
    (usualPitch > 0 && pitch > usualPitch * MAX_PITCH_RATIO)
  );
}

/** Glyph-sized boxes only suggest a font size, so for them the width and pitch must change too. */
function startsSmallerFont([above, upper, lower, below]) {
  if (upper.hasFontSizedBoxes && lower.hasFontSizedBoxes) {
    return lower.height < upper.height * MIN_SIZE_RATIO;
  }
  const pitch = getPitch(upper, lower);
  const hasRegularPitch = [getPitch(above, upper), getPitch(lower, below)].some(
    otherPitch => Math.abs(otherPitch - pitch) < pitch * PITCH_TOLERANCE,
  );
  // The rest of a footnote may be too short to measure, and the next footnote has its font.
  const sample = isMeasurable(lower) ? lower : below;
  return (
    !hasRegularPitch &&
    [upper, sample].every(isMeasurable) &&
    sample.height < upper.height * MIN_SIZE_RATIO &&
    sample.characterWidth < upper.characterWidth * MIN_SIZE_RATIO
  );
}

/** Whether `lower` starts where `upper` would wrap to, because `upper` has no room for its first word. */
function isWrapped([above, upper, lower]) {
  const {characterWidth} = upper;
  const margin = Math.max(getRight(above ?? lower), getRight(lower));
  const unusedWidth = margin - getRight(upper) - lower.words[0].width;
  return (
    (!above ||
      getPitch(upper, lower) < getPitch(above, upper) * MAX_PITCH_RATIO) &&
    unusedWidth < characterWidth * MAX_UNUSED_WIDTH &&
    Math.abs(lower.x - upper.x) < characterWidth * MAX_INDENT
  );
}

/** Returns the separator between the middle two of four consecutive `lines`. */
function getLineSeparator(lines, enumeratedLines) {
  const [, upper, lower] = lines;
  if (
    isDetached(lines) ||
    startsSmallerFont(lines) ||
    isSuperscriptNumber(lower.words[0], lower.words[1], lower) ||
    hasTabAfterNumber(lower) ||
    enumeratedLines.has(lower)
  ) {
    return BLOCK_SEPARATOR;
  }
  // The space above a footer can equal double spacing.
  if (FOOTER_PATTERN.test(lower.text)) {
    const isSingleSpaced =
      getPitch(upper, lower) < upper.height * MAX_SINGLE_SPACED_PITCH;
    return isSingleSpaced && isWrapped(lines) ? ' ' : BLOCK_SEPARATOR;
  }
  if (PUNCTUATED_NUMBER_PATTERN.test(lower.text)) {
    return isWrapped(lines) ? ' ' : '\n';
  }
  const followsEndedLine =
    PAGE_KEYWORD_PATTERN.test(upper.words.at(-1).text) &&
    BLOCK_NUMBER_PATTERN.test(lower.text) &&
    !isWrapped(lines);
  return followsEndedLine ? BLOCK_SEPARATOR : '\n';
}

function joinLineWords(line) {
  return line.words
    .map((word, index) => {
      if (index === 0) {
        return word.text;
      }
      const isMark = isSuperscriptNumber(word, line.words[index - 1], line);
      return (isMark ? BLOCK_SEPARATOR : ' ') + word.text;
    })
    .join('');
}

/**
 * Returns the text of `joinWords(words)`, with the same offsets, and with each separator chosen
 * by the word boxes: `BLOCK_SEPARATOR` before a footnote, its mark, a paragraph or a footer; a
 * space before a number that only wrapped; and "\n" where the boxes decide neither.
 */
export function joinWordsByLayout(words) {
  const lines = measureLines(words);
  const enumeratedLines = findEnumeratedLines(lines);
  return lines
    .map((line, index) => {
      if (index === 0) {
        return joinLineWords(line);
      }
      const context = [-2, -1, 0, 1].map(step => lines[index + step]);
      return getLineSeparator(context, enumeratedLines) + joinLineWords(line);
    })
    .join('');
}
