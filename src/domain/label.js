import {v5 as createUuidV5} from 'uuid';

/** Suffixes that mark a later filing of the same number, in filing order. */
export const ORDINAL_SUFFIXES = ['bis', 'ter', 'quater'];

const LABEL_PATTERN = new RegExp(
  `^([a-z]{1,6})\\s*[-\\u2010-\\u2015_]?\\s*(\\d{1,6})\\s*(${ORDINAL_SUFFIXES.join('|')}|[a-z])?$`,
  'i',
);

/**
 * Reads a label in any usual spelling, such as "C-41", "c 041" or "R-12 bis".
 * @returns {{prefix: string, number: number, suffix: string} | null}
 */
export function parseLabel(text) {
  const match = LABEL_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, prefix, digits, suffix = ''] = match;
  return {
    prefix: prefix.toUpperCase(),
    number: Number(digits),
    suffix: suffix.toLowerCase(),
  };
}

/** Returns the canonical spelling, such as "C-41bis". */
export function formatLabel({prefix, number, suffix = ''}) {
  return `${prefix}-${number}${suffix}`;
}

/** Orders by code unit, whatever the locale. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}

/** Orders parsed labels naturally: C-2, C-10, C-10a, C-10bis, C-10ter, CL-1. */
export function compareLabels(first, second) {
  return (
    compareText(first.prefix, second.prefix) ||
    first.number - second.number ||
    ORDINAL_SUFFIXES.indexOf(first.suffix) -
      ORDINAL_SUFFIXES.indexOf(second.suffix) ||
    compareText(first.suffix, second.suffix)
  );
}

/** Derives the id on which every revision and every tablet agrees for a canonical `label`. */
export function getExhibitId(matterId, label) {
  return createUuidV5(label, matterId);
}
