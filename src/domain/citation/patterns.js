// Regular expression sources that the grammar's modules share. Repetitions are
// bounded, so matching at one position takes constant time.

export const SPACE = '\\s{0,4}';
export const DASH = '[-\\u00ad\\u2010-\\u2015\\u2212]';
export const EXHIBIT_KEYWORD = '(?:exhibits?|exhs?|exs?|exx)';
export const PAGE_KEYWORD = '(?:pages?|pgs?|pp?)\\.?';

/** Returns a non-capturing alternation of the whitespace-separated `words`. */
export function createAlternation(words) {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

/** Compiles a case-insensitive expression from the concatenation of `sources`. */
export function compilePattern(...sources) {
  return new RegExp(sources.join(''), 'i');
}
