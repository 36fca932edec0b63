import {parseDateReadings, selectDate} from './documentDate.js';
import {formatLabel, ORDINAL_SUFFIXES, parseLabel} from './label.js';

const ORDINALS = ORDINAL_SUFFIXES.join('|');
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\.?';
const DAY = '\\d{1,2}(?:st|nd|rd|th)?';
const YEAR = '(?:1[89]|20)\\d\\d';

// The leading group keeps the digits of a label ("C-12 March 2019") out of the date.
const DATE_PATTERN = new RegExp(
  `(^|[\\s(\\[,])(${[
    `${YEAR}[-. ]\\d\\d[-. ]\\d\\d`,
    `${YEAR}\\d{4}`,
    `${YEAR}[-.]\\d\\d`,
    `\\d{1,2}[-.]\\d{1,2}[-.]${YEAR}`,
    `(?:${DAY}-)?${DAY}[ -]${MONTH}[ -]${YEAR}`,
    `${MONTH} (?:${DAY},? )?${YEAR}`,
  ].join('|')})(?![\\p{L}\\d])`,
  'iu',
);
const EXHIBIT_WORD_PATTERN =
  /\b(?:exhibit ?|exh?[. ]+)(?:no\.? ?)?(?=[a-z]{1,6}[- ]{0,3}\d)/i;
const LABEL_PATTERN = new RegExp(
  `(^|[^\\p{L}\\d])([a-z]{1,6})( ?- ?| ?)(\\d{1,6})(?:[ -]?(${ORDINALS})|\\(([a-z])\\)|([a-z]))?(?![\\p{L}\\d])`,
  'giu',
);
const SUBNUMBER_PATTERN = /^\.\d{1,2}(?!\.?\d)/;
/** A scanner's or camera's counter, as in "IMG 0041" or "DOC001", is not a label. */
const COUNTER_PREFIX_PATTERN = /^(img|dsc|doc|scan|file|page|pdf)$/i;

function normalizeName(name) {
  return name
    .normalize('NFC')
    .replace(/(\.pdf)+$/i, '')
    .replace(/[\u2010-\u2012\u2212]/g, '-')
    .replace(/([a-z])[\u2013\u2014](\d)/gi, '$1-$2')
    .replace(/[\s_]+/g, ' ')
    .trim();
}

/** A word before a number ("Letter 3", "Covid-19") is a prefix only if it looks like one. */
function isPlausibleLabel([, before, prefix, separator], prefixes) {
  if (prefixes.includes(prefix.toUpperCase())) {
    return true;
  }
  if (COUNTER_PREFIX_PATTERN.test(prefix)) {
    return false;
  }
  const isUpperCase = prefix === prefix.toUpperCase();
  if (before === '') {
    return isUpperCase || prefix.length <= (separator === '-' ? 3 : 1);
  }
  return isUpperCase && separator === '-' && prefix.length <= 4;
}

function extractLabel(text, prefixes) {
  const match = [...text.matchAll(LABEL_PATTERN)].find(candidate =>
    isPlausibleLabel(candidate, prefixes),
  );
  // "C-41.1" is a numbering that a label cannot express, and is not C-41.
  if (
    !match ||
    SUBNUMBER_PATTERN.test(text.slice(match.index + match[0].length))
  ) {
    return {label: null, remainder: text};
  }
  const [matchedText, before, prefix, , digits, ...suffixes] = match;
  return {
    label: formatLabel(parseLabel(prefix + digits + suffixes.join(''))),
    remainder:
      text.slice(0, match.index) +
      before +
      text.slice(match.index + matchedText.length),
  };
}

function extractDate(text) {
  const match = DATE_PATTERN.exec(text);
  const dateReadings = match && parseDateReadings(match[2]);
  if (!dateReadings) {
    return {dateText: '', remainder: text};
  }
  const before = text.slice(0, match.index) + match[1];
  const after = text.slice(match.index + match[0].length);
  // A date inside a phrase ("Minutes of 4 March 2019") is part of the title too.
  const isInPhrase = /\b(of|on|dated|from|for) $/i.test(before);
  return {dateText: match[2], remainder: isInPhrase ? text : before + after};
}

function cleanTitle(text) {
  return text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/ +/g, ' ')
    .replace(/( [-\u2013\u2014])+(?= [-\u2013\u2014] )/g, '')
    .replace(/^[\s,.:\u2013\u2014-]+|[\s,:\u2013\u2014-]+$/g, '');
}

function describeRemainder(text) {
  const {dateText, remainder} = extractDate(text);
  const {date} = selectDate(parseDateReadings(dateText));
  return {title: cleanTitle(remainder), date, dateText};
}

/**
 * Reads a file name such as "2019.03.04 C-12 Letter.pdf". The first label counts.
 * @param {string[]} [prefixes] The matter's prefixes, which are accepted in any spelling.
 * @returns {{label: string | null, title: string, date: string | null, dateText: string}}
 * `date` is null if `dateText`, the date as written, is empty or ambiguous.
 */
export function parseExhibitFileName(name, prefixes = []) {
  const text = normalizeName(name).replace(EXHIBIT_WORD_PATTERN, '');
  const leadingDate = DATE_PATTERN.exec(text);
  const leadingText = leadingDate?.index === 0 ? leadingDate[0] : '';
  const {label, remainder} = extractLabel(
    cleanTitle(text.slice(leadingText.length)),
    prefixes,
  );
  return {label, ...describeRemainder(`${leadingText} ${remainder}`)};
}

/** Reads the name of a brief's file, in which a label is part of the title. */
export function parseBriefFileName(name) {
  return describeRemainder(normalizeName(name));
}
