import {unrotateWord} from '../ocr/orientation.js';
import {getBoundingRect} from '../pageText.js';
import {findTextRotation, getBottom} from './pageLines.js';

// A rise is the distance from the lowest box of a word up to a digit's box, in the digit's heights.
const MIN_RISE = 0.33;
// In old-style figures 3, 4, 5, 7 and 9 descend, so beside them the other digits seem raised.
const MIN_OLD_STYLE_RISE = 0.58;
const OLD_STYLE_PAIR_PATTERN = /[34579][01268]/;

const DIGIT_PATTERN = /\d/;
/** A glyph-sized box gives the baseline only for these: not for "p", a comma or a quote. */
const ON_BASELINE_PATTERN = /(?![fgjpqyJQ])[\p{Lu}\p{Ll}\d.]/u;

/** Returns for each of a word's `characters` whether it is a superscript digit. */
function findMarkFlags(characters, hasGlyphSizedBoxes) {
  const rotation = findTextRotation(characters);
  const uprightCharacters = characters.map(character =>
    unrotateWord(character, rotation),
  );
  const [lowestCharacter] = uprightCharacters
    .filter(({text}) => ON_BASELINE_PATTERN.test(text))
    .sort((first, second) => getBottom(second) - getBottom(first));
  return uprightCharacters.map(character => {
    if (!DIGIT_PATTERN.test(character.text)) {
      return false;
    }
    const mayBeOldStyle =
      hasGlyphSizedBoxes &&
      OLD_STYLE_PAIR_PATTERN.test(lowestCharacter.text + character.text);
    const minRise = mayBeOldStyle ? MIN_OLD_STYLE_RISE : MIN_RISE;
    return (
      getBottom(lowestCharacter) - getBottom(character) >
      character.height * minRise
    );
  });
}

function splitWord({characterRects, ...word}, hasGlyphSizedBoxes) {
  if (characterRects?.length !== word.text.length) {
    return [word];
  }
  const characters = characterRects.map((rect, index) => ({
    ...rect,
    text: word.text[index],
    lineIndex: word.lineIndex,
  }));
  const markFlags = findMarkFlags(characters, hasGlyphSizedBoxes);
  if (!markFlags.includes(true)) {
    return [word];
  }
  const runs = [];
  characters.forEach((character, index) => {
    if (markFlags[index] === markFlags[index - 1]) {
      runs.at(-1).push(character);
    } else {
      runs.push([character]);
    }
  });
  return runs.map(run => ({
    text: run.map(character => character.text).join(''),
    lineIndex: word.lineIndex,
    ...getBoundingRect(run),
  }));
}

/**
 * Makes each superscript number a word of its own, so that "C-41" with the mark 2 is not "C-412".
 * A word's `characterRects`, if it has them, are one rect for each UTF-16 code unit of its text.
 * The returned words have none. With `hasGlyphSizedBoxes` a rect is as tall as its glyph (PDFium),
 * and otherwise as its font (PDFKit).
 */
export function splitFootnoteMarks(words, {hasGlyphSizedBoxes}) {
  return words.flatMap(word => splitWord(word, hasGlyphSizedBoxes));
}
