import {compilePattern, createAlternation, DASH, SPACE} from './patterns.js';

const CONTEXT_LENGTH = 40;

/** Nouns that introduce an identifier of their own: "Case C-284", "Form R-1". */
const LEADING_NOUN = createAlternation(`
  case bill form rule resolution regulation decree directive order judgment
  judgement decision ruling sentencia law act chapter article section clause
  annex annexe appendix schedule table figure fig model type class grade series
  part item unit zone district route highway road runway gate room suite block
  lot plot parcel berth well flight vitamin refrigerant standard code serial
  permit licence license boeing lockheed motorway docket patent tank cell pier
`);

/** Nouns that make the preceding identifier a product or zoning code. */
const TRAILING_NOUN = createAlternation(`
  aircraft airplane aeroplane plane helicopter jet transport cargo hercules
  missile rocket explosive refrigerant gas insulation concrete visa zone zoning
  district highway motorway road form model engine isotope dating analysis
`);

const LEADING_NOUN_PATTERN = compilePattern(
  `(?:\\b${LEADING_NOUN}s?|\\b(?:nos?|c|ch|art|fig)\\.|\\b(?:number|zoned|an?)|\\bn[o°º]|#)${SPACE}$`,
);
const TRAILING_NOUN_PATTERN = new RegExp(`^\\s{1,4}${TRAILING_NOUN}s?\\b`);
const CODE_START_PATTERN = compilePattern(`[a-z\\d](?:${DASH}|[/_])$`);
// A number between a full stop and a capital is a footnote mark, not part of a code.
const CODE_END_PATTERN = new RegExp(
  `^(?:${DASH}[A-Za-z\\d]|[/_]\\d|\\.(?!\\d{1,3}\\s[A-Z])\\d)`,
);
const CITING_CUE_PATTERN = compilePattern(
  `(?:[(\\[;]|\\b(?:see|also|in|at|cf\\.))${SPACE}$`,
);
const CLAUSE_END_PATTERN = /^\s{0,4}(?:[)\],;.]|$)/;

function getTextBefore(text, index) {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

function getTextAfter(text, index) {
  return text.slice(index, index + CONTEXT_LENGTH);
}

/** Whether the words around `candidate` name something other than an exhibit. */
export function hasForeignNoun(text, candidate) {
  return (
    LEADING_NOUN_PATTERN.test(getTextBefore(text, candidate.startIndex)) ||
    TRAILING_NOUN_PATTERN.test(getTextAfter(text, candidate.endIndex))
  );
}

/** Whether `candidate` continues a longer code, as in "ISO-C-41". */
export function continuesCode(text, candidate) {
  return CODE_START_PATTERN.test(getTextBefore(text, candidate.startIndex));
}

/** Whether `candidate` starts a longer code, as in "C-284/16" or "R-482-2011". */
export function startsCode(text, candidate) {
  return CODE_END_PATTERN.test(getTextAfter(text, candidate.endIndex));
}

/** Whether `candidate` stands where a citation does, as in "(C41)" or "see C41.". */
export function isInCitingPosition(text, candidate) {
  return (
    CITING_CUE_PATTERN.test(getTextBefore(text, candidate.startIndex)) &&
    CLAUSE_END_PATTERN.test(getTextAfter(text, candidate.endIndex))
  );
}
