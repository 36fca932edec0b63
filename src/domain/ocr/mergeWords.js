import {roundRect} from '../pageFraction.js';
import {countReadableCharacters, isGarbled, joinWords} from '../pageText.js';

// Fewer characters are a misread rule, logo or speck.
const MIN_ADDED_CHARACTER_COUNT = 4;

// One ten-thousandth of a page is finer than a pixel of the recognized image.
const RECT_DECIMAL_COUNT = 4;

function containsCenter(rect, word) {
  const x = word.x + word.width / 2;
  const y = word.y + word.height / 2;
  return (
    x >= rect.x &&
    x <= rect.x + rect.width &&
    y >= rect.y &&
    y <= rect.y + rect.height
  );
}

/**
 * Returns a page's words after recognition, or null if recognition adds nothing. Embedded words,
 * such as a filing stamp or a short typed page, are exact and win over what was read in their place.
 */
export function mergeRecognizedWords(embeddedWords, recognizedWords) {
  const keptWords = isGarbled(joinWords(embeddedWords).text)
    ? []
    : embeddedWords;
  const firstLineIndex = (keptWords.at(-1)?.lineIndex ?? -1) + 1;
  const addedWords = recognizedWords
    .filter(
      word =>
        !keptWords.some(
          keptWord =>
            containsCenter(keptWord, word) || containsCenter(word, keptWord),
        ),
    )
    .map(word => ({...word, lineIndex: firstLineIndex + word.lineIndex}));
  if (
    countReadableCharacters(joinWords(addedWords).text) <
    MIN_ADDED_CHARACTER_COUNT
  ) {
    return null;
  }
  return [...keptWords, ...addedWords].map(word => ({
    text: word.text,
    lineIndex: word.lineIndex,
    ...roundRect(word, RECT_DECIMAL_COUNT),
  }));
}
