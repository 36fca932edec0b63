/**
 * The one definition of a word, shared by the index, queries, snippets and hit boxes. SQLite's
 * unicode61 tokenizer splits and lower-cases the indexed text; everything else is folded here.
 */

// Chinese and Japanese have no spaces, so each character is a token and a word is a phrase.
const IDEOGRAPH = '[\\u3041-\\u3096\\u30a1-\\u30fa\\u3400-\\u9fff]';
const IDEOGRAPHS = new RegExp(IDEOGRAPH, 'g');
const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}\\u00ad]';
const LETTER_RUNS = new RegExp(`${WORD_CHARACTER}+`, 'gu');
const NON_ASCII_RUNS = /[\u0080-\uffff]+/g;
const TOKENS = /[\p{L}\p{N}]+/gu;
const SIMPLE_WORD = /^[A-Za-z0-9]+$/;

// PDF producers write a line-end hyphen as U+002D, U+00AD, U+2010 or U+2011.
const LINE_END_HYPHEN = '[-\\u00ad\\u2010\\u2011][ \\t]*\\r?\\n[ \\t]*';
const WORD_BREAK = `${LINE_END_HYPHEN}(?<=[\\p{L}\\p{M}]${LINE_END_HYPHEN})(?=\\p{L})`;
const WORD_BREAKS = new RegExp(WORD_BREAK, 'gu');

const WORD_PART = `(?!${IDEOGRAPH})${WORD_CHARACTER}`;
const WORDS = new RegExp(`${IDEOGRAPH}|(?:${WORD_PART})+`, 'gu');
const JOINED_WORDS = new RegExp(
  `${IDEOGRAPH}|(?:${WORD_BREAK}|${WORD_PART})+`,
  'gu',
);

/** Letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = /[æœßøłđıς]/g;

/** A token that no query contains, which keeps a phrase from spanning two variants of a text. */
const VARIANT_SEPARATOR = ' \ue000 ';

function foldLetters(letters) {
  return letters
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\u00ad]/gu, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(IDEOGRAPHS, ' $& ');
}

/** Folds the ligatures, accents and case of non-ASCII letters. Punctuation is unchanged. */
function foldText(text) {
  return text.replace(NON_ASCII_RUNS, run =>
    run.replace(/\p{Co}/gu, ' ').replace(LETTER_RUNS, foldLetters),
  );
}

/** Returns the folded, lower-case tokens of `text`. */
export function listTokens(text) {
  return SIMPLE_WORD.test(text)
    ? [text.toLowerCase()]
    : (foldText(text).toLowerCase().match(TOKENS) ?? []);
}

/** Rejoins the words of `text` that are hyphenated at a line end. */
function joinBrokenWords(text) {
  return text.replace(WORD_BREAKS, '');
}

/**
 * Returns the text to index for a page. A line-end hyphen may split one word ("thrus-ter") or
 * join two ("well-known"), so a text that has one is indexed in both variants.
 */
export function getIndexText(text) {
  const joinedText = joinBrokenWords(text);
  const variants = joinedText === text ? [text] : [text, joinedText];
  return variants.map(foldText).join(VARIANT_SEPARATOR);
}

function locateTokens(text, wordPattern) {
  const tokens = [];
  for (const {0: word, index: start} of text.matchAll(wordPattern)) {
    const joinedWord = word.includes('\n') ? joinBrokenWords(word) : word;
    for (const token of listTokens(joinedWord)) {
      tokens.push({token, start, end: start + word.length});
    }
  }
  return tokens;
}

/**
 * Returns the token sequence of each variant that `getIndexText(text)` indexes.
 * @returns {{token: string, start: number, end: number}[][]} The range is that of the token's word.
 */
export function locateTokenVariants(text) {
  const wordPatterns =
    joinBrokenWords(text) === text ? [WORDS] : [WORDS, JOINED_WORDS];
  return wordPatterns.map(pattern => locateTokens(text, pattern));
}
