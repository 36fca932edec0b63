import {groupBy} from '../groupBy.js';
import {unrotateWord} from '../ocr/orientation.js';
import {getBoundingRect} from '../pageText.js';

const MIN_UNIFORM_HEIGHT_RATIO = 0.98;
/** A word with a descender, or a number that may be a superscript. */
const OFF_BASELINE_PATTERN = /[gjpqyJQ,;()[\]]|^\d+$/;

export const getRight = ({x, width}) => x + width;
export const getBottom = ({y, height}) => y + height;

const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

export function getMedian(values) {
  return [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];
}

/** Returns the clockwise rotation of the text of `pageWords` on their page. */
export function findTextRotation(pageWords) {
  const wordLists = [...groupBy(pageWords, word => word.lineIndex).values()];
  const sumAdvances = getPosition =>
    sumBy(
      wordLists,
      words => getPosition(words.at(-1)) - getPosition(words[0]),
    );
  const dx = sumAdvances(({x, width}) => x + width / 2);
  const dy = sumAdvances(({y, height}) => y + height / 2);
  if (Math.abs(dx) >= Math.abs(dy)) {
    return dx >= 0 ? 0 : 180;
  }
  return dy > 0 ? 90 : 270;
}

/** PDFium and text recognition report a raised or tabbed number as a line of its own. */
function continuesLine(previousWord, word) {
  return (
    word.lineIndex === previousWord.lineIndex ||
    (word.x > previousWord.x &&
      word.y < getBottom(previousWord) &&
      previousWord.y < getBottom(word))
  );
}

function groupIntoLines(words) {
  const wordLists = [];
  words.forEach((word, index) => {
    if (index > 0 && continuesLine(words[index - 1], word)) {
      wordLists.at(-1).push(word);
    } else {
      wordLists.push([word]);
    }
  });
  return wordLists;
}

function measureLine(words) {
  const {x, width} = getBoundingRect(words);
  const height = Math.max(...words.map(word => word.height));
  const characterCount = sumBy(words, word => word.text.length);
  const baselineWords = words.filter(
    word => !OFF_BASELINE_PATTERN.test(word.text),
  );
  return {
    words,
    text: words.map(word => word.text).join(' '),
    x,
    width,
    baseline: getMedian(
      (baselineWords.length > 0 ? baselineWords : words).map(getBottom),
    ),
    height,
    hasFontSizedBoxes:
      words.length > 1 &&
      words.every(word => word.height > height * MIN_UNIFORM_HEIGHT_RATIO),
    characterCount,
    characterWidth: sumBy(words, word => word.width) / characterCount,
  };
}

/**
 * Groups a page's `words` into measured lines, turned upright. A box is as tall as its font
 * (pdf.js, PDFKit) or as its glyphs (PDFium, text recognition), and the measures suit both.
 */
export function measureLines(words) {
  const rotation = findTextRotation(words);
  return groupIntoLines(words.map(word => unrotateWord(word, rotation))).map(
    measureLine,
  );
}
