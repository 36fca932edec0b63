import {groupBy} from './groupBy.js';

/** A filing stamp, a Bates number and a running header together stay below this count. */
const MIN_READABLE_CHARACTER_COUNT = 200;
const MIN_READABLE_CHARACTER_RATIO = 0.4;

export function countReadableCharacters(text) {
  return text.replace(/[^\p{L}\p{M}\p{N}]+/gu, '').length;
}

/** Whether `text` is mostly symbols, as a font without a Unicode mapping produces. */
export function isGarbled(text) {
  const visibleText = text.replace(/[\s._-]+/g, '');
  return (
    countReadableCharacters(visibleText) <
    visibleText.length * MIN_READABLE_CHARACTER_RATIO
  );
}

/** Whether a page needs text recognition: its embedded `text` is garbled, or no more than a stamp. */
export function needsOcr(text) {
  return (
    countReadableCharacters(text) < MIN_READABLE_CHARACTER_COUNT ||
    isGarbled(text)
  );
}

/**
 * Joins `words` with a space within a line and "\n" between lines.
 * @returns {{text: string, offsets: number[]}} `offsets[i]` is the index in `text` of `words[i]`.
 */
export function joinWords(words) {
  let text = '';
  const offsets = words.map((word, index) => {
    if (index > 0) {
      text += word.lineIndex === words[index - 1].lineIndex ? ' ' : '\n';
    }
    const offset = text.length;
    text += word.text;
    return offset;
  });
  return {text, offsets};
}

/** Returns the smallest rect that contains all `rects`. */
export function getBoundingRect(rects) {
  const x = Math.min(...rects.map(rect => rect.x));
  const y = Math.min(...rects.map(rect => rect.y));
  const right = Math.max(...rects.map(rect => rect.x + rect.width));
  const bottom = Math.max(...rects.map(rect => rect.y + rect.height));
  return {x, y, width: right - x, height: bottom - y};
}

/**
 * Returns one rect for each line of the words that overlap the characters from `start` up to,
 * not including, `end`. `offsets` is the result of `joinWords(words)`.
 */
export function getRangeRects(words, offsets, {start, end}) {
  const rangeWords = words.filter(
    (word, index) =>
      offsets[index] < end && offsets[index] + word.text.length > start,
  );
  const wordsByLine = groupBy(rangeWords, word => word.lineIndex);
  return [...wordsByLine.values()].map(getBoundingRect);
}
