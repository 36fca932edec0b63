/** A filing stamp, a Bates number and a running header together stay below this count. */
const MIN_READABLE_CHARACTER_COUNT = 200;
const MIN_READABLE_CHARACTER_RATIO = 0.4;

/**
 * Decides from a page's embedded `text` whether the page needs text recognition: it has no
 * more than a stamp, or mostly symbols, as a font without a Unicode mapping produces.
 */
export function needsOcr(text) {
  const visibleText = text.replace(/[\s._-]+/g, '');
  const readableCount = visibleText.replace(/[^\p{L}\p{M}\p{N}]+/gu, '').length;
  return (
    readableCount < MIN_READABLE_CHARACTER_COUNT ||
    readableCount < visibleText.length * MIN_READABLE_CHARACTER_RATIO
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
  const wordsByLine = new Map();
  words.forEach((word, index) => {
    if (offsets[index] < end && offsets[index] + word.text.length > start) {
      const lineWords = wordsByLine.get(word.lineIndex) ?? [];
      wordsByLine.set(word.lineIndex, [...lineWords, word]);
    }
  });
  return [...wordsByLine.values()].map(getBoundingRect);
}
