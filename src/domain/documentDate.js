import {isExists} from 'date-fns/isExists';
import {enUS} from 'date-fns/locale/en-US';

const UNDATED_PATTERN =
  /^(|-+|\?+|undated|un-dated|no date|not dated|unknown|various( dates)?|multiple|n\.? ?d\.?|n\/a|s\.? ?d\.?|tb[cd])$/i;
const TIME_PATTERN =
  /(t|,? (at )?)\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|utc|gmt|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const RANGE_SEPARATOR_PATTERN = / ?- ?| (?:to|and|&) /gi;

/** Returns `YYYY-MM-DD`, or `YYYY-MM` or `YYYY` where the rest is 0, or null if there is no such day. */
function formatDate(year, month = 0, day = 0) {
  if (
    year < 1000 ||
    (month === 0 && day > 0) ||
    !isExists(year, (month || 1) - 1, day || 1)
  ) {
    return null;
  }
  return [year, month, day]
    .filter(part => part > 0)
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

/** A two-digit year is the latest such year that is not after next year. */
function parseYear(digits) {
  if (digits.length === 4) {
    return Number(digits);
  }
  const year = 2000 + Number(digits);
  return year > new Date(Date.now()).getFullYear() + 1 ? year - 100 : year;
}

function parseMonthName(name) {
  const monthName = name.replace(/^sept$/i, 'Sep');
  const match = ['wide', 'abbreviated']
    .map(width => enUS.match.month(monthName, {width}))
    .find(result => result?.rest === '');
  return match ? match.value + 1 : null;
}

function parseNamedMonthDate(text) {
  const words = text
    .replace(/(\d)(st|nd|rd|th)\b|\bof\b/gi, '$1')
    .split(/[ ,./-]+/)
    .filter(Boolean)
    .join(' ')
    .replace(/^([a-z]+) (\d{1,2}) /i, '$2 $1 ')
    .replace(/^(\d{4}) ([a-z]+) (\d{1,2})$/i, '$3 $2 $1');
  // "Mar-19" is how a spreadsheet shows a month; "March 19" lacks its year.
  const match =
    /^(\d{1,2}) ([a-z]{3,}) (\d{4}|\d\d)$/i.exec(words) ??
    /^()([a-z]{3,}) (\d{4})$/i.exec(words) ??
    /^()([a-z]{3})-(\d\d)$/i.exec(text);
  if (!match) {
    return null;
  }
  const [, day, monthName, year] = match;
  const month = parseMonthName(monthName);
  return month ? formatDate(parseYear(year), month, Number(day)) : null;
}

function parseYearFirstDate(text) {
  const match =
    /^(\d{4})(?:[-./ ](\d{1,2})(?:[-./ ](\d{1,2}))?)?$/.exec(text) ??
    /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  return match && formatDate(...match.slice(1).filter(Boolean).map(Number));
}

function parseMonthAndYear(text) {
  const match = /^(\d{1,2})[-./](\d{4})$/.exec(text);
  return match && formatDate(Number(match[2]), Number(match[1]));
}

function parseSingleDate(text) {
  const match = /^(\d{1,2}) ?([-./]) ?(\d{1,2}) ?\2 ?(\d{4}|\d\d)$/.exec(text);
  if (match) {
    const [, first, separator, second, yearDigits] = match;
    const year = parseYear(yearDigits);
    const dmy = formatDate(year, Number(second), Number(first));
    const mdy = formatDate(year, Number(first), Number(second));
    return (dmy ?? mdy) && {dmy, mdy, isDotted: separator === '.'};
  }
  const date =
    parseYearFirstDate(text) ??
    parseMonthAndYear(text) ??
    parseNamedMonthDate(text);
  return date && {dmy: date, mdy: date};
}

/** Reads the start of a range, which may omit the month and year that its end states. */
function parseDateRange(text) {
  const dayRange = /^([a-z]+\.? \d{1,2}) ?- ?\d{1,2}(,? \d{4})$/i.exec(text);
  if (dayRange) {
    return parseSingleDate(dayRange[1] + dayRange[2]);
  }
  for (const separator of text.matchAll(RANGE_SEPARATOR_PATTERN)) {
    const start = text.slice(0, separator.index);
    const end = text.slice(separator.index + separator[0].length);
    const omittedParts = /^\d{1,2}$/.test(start)
      ? /^\d{1,2}([ ./].+)$/.exec(end)?.[1]
      : / \d{4}$/.exec(end)?.[0];
    const readings =
      parseSingleDate(end) &&
      (parseSingleDate(start) ?? parseSingleDate(start + (omittedParts ?? '')));
    if (readings) {
      return readings;
    }
  }
  return null;
}

/**
 * Reads a date as people write it in an index or a file name.
 * @returns {{dmy: string | null, mdy: string | null, isDotted?: boolean} | null} The date read
 * day first and month first (null where that order is impossible; both null for an undated
 * document), or null if `text` is not a date.
 */
export function parseDateReadings(text) {
  const dateText = text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[[(](.*)[\])]$/, '$1');
  if (UNDATED_PATTERN.test(dateText)) {
    return {dmy: null, mdy: null};
  }
  const dayText = dateText
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
  return parseSingleDate(dayText) ?? parseDateRange(dayText);
}

/**
 * Chooses among `readings`. Without a `dateOrder`, a dotted date is read day first.
 * @param {'dmy' | 'mdy'} [dateOrder]
 * @returns {{date: string | null, isAmbiguous: boolean}}
 */
export function selectDate({dmy, mdy, isDotted}, dateOrder) {
  if (dmy === null || mdy === null || dmy === mdy) {
    return {date: dmy ?? mdy, isAmbiguous: false};
  }
  if (!dateOrder && !isDotted) {
    return {date: null, isAmbiguous: true};
  }
  return {date: dateOrder === 'mdy' ? mdy : dmy, isAmbiguous: false};
}
