import {formatLabel, ORDINAL_SUFFIXES, parseLabel} from '../label.js';
import {
  compilePattern,
  DASH,
  EXHIBIT_KEYWORD,
  PAGE_KEYWORD,
} from './patterns.js';

const PAGE_RANGE = `(\\d{1,9})(?: ?${DASH} ?\\d*)?`;
const PAGE_ONLY_PATTERN = compilePattern(
  `^(?:${PAGE_KEYWORD} ?)?${PAGE_RANGE}\\.?$`,
);
const LABEL_AND_PAGE_PATTERN = compilePattern(
  `^(?:${EXHIBIT_KEYWORD}(?:\\. ?| ))?`,
  `([a-z]{1,6} ?${DASH}? ?\\d{1,6}(?!\\d)`,
  // A "p" directly before a number is the page keyword, not a suffix.
  `(?: ?(?:${ORDINAL_SUFFIXES.join('|')})|(?!p\\.? ?\\d)[a-z](?![a-z]))?)`,
  `(?:[ ,/:.]|${DASH}){0,3}(?:at ?)?(?:${PAGE_KEYWORD} ?)?(?:${PAGE_RANGE})?\\.?$`,
);

function parsePage(digits) {
  return digits ? Math.max(1, Number(digits)) : null;
}

/**
 * Reads the Go to field, also while the page is still being typed ("C-41, p").
 * "p3" is page 3 of the open exhibit, unless `prefixes` contains "P".
 * @returns {{label: string | null, page: number | null} | null}
 */
export function parseGoTo(text, {prefixes = []} = {}) {
  const input = text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(new RegExp(DASH, 'g'), '-');
  const [, labelText = '', pageDigits] =
    LABEL_AND_PAGE_PATTERN.exec(input) ?? [];
  const label = parseLabel(labelText);
  const pageOnlyMatch = PAGE_ONLY_PATTERN.exec(input);
  if (pageOnlyMatch && !prefixes.includes(label?.prefix)) {
    return {label: null, page: parsePage(pageOnlyMatch[1])};
  }
  return label && {label: formatLabel(label), page: parsePage(pageDigits)};
}
