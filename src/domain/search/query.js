import {listTokens} from './tokens.js';

/**
 * @typedef {{tokens: string[], isPrefix: boolean}} Term Adjacent tokens. With `isPrefix`, the last
 *   one also matches the start of a longer token.
 */

const MAX_TERM_COUNT = 32;
const MAX_TERM_TOKEN_COUNT = 64;
const MIN_PREFIX_LENGTH = 2;

// iPadOS types curly quotation marks.
const QUOTATION_MARKS = /[“”„«»]/g;
const TERMS = /"([^"]*)(")?|([^\s"]+)/g;

function createTerm(text, isExact) {
  const tokens = listTokens(text).slice(0, MAX_TERM_TOKEN_COUNT);
  const lastToken = tokens.at(-1) ?? '';
  // A number is exact, so that C-41 does not find C-410.
  const isImplicitPrefix = !isExact && !/\d$/.test(lastToken);
  return {
    tokens,
    isPrefix:
      lastToken.length >= MIN_PREFIX_LENGTH &&
      (isImplicitPrefix || text.endsWith('*')),
  };
}

/**
 * Parses what the user typed into the terms that a result must all contain. A word is a prefix,
 * and a quoted phrase is exact once its quotation mark is closed. There are no operators.
 * @returns {Term[]}
 */
export function parseQuery(query) {
  return [...query.replace(QUOTATION_MARKS, '"').matchAll(TERMS)]
    .map(([, phrase, closingMark, word]) =>
      createTerm(phrase ?? word, Boolean(closingMark)),
    )
    .filter(term => term.tokens.length > 0)
    .slice(0, MAX_TERM_COUNT);
}
