import {
  compilePattern,
  createAlternation,
  DASH,
  PAGE_KEYWORD,
  SPACE,
} from './patterns.js';

/** Longest distance, in characters, between a label and its page. */
export const MAX_REFERENCE_LENGTH = 260;

const PAGE_NUMBER =
  '([1-9]\\d{0,2},\\d{3}|[1-9]\\d{0,4})(?=ff?\\b|[^\\da-z]|$)';
const RANGE_END = `(?:${SPACE}${DASH}${SPACE}\\d{1,5})?`;
const FURTHER_PAGES = `(?:${SPACE}(?:${DASH}|,|and|to|&)${SPACE}\\d{1,5}){0,4}`;
const EXPLICIT_PAGE = `(?:at\\s{1,4})?${PAGE_KEYWORD}${SPACE}${PAGE_NUMBER}${RANGE_END}`;
const SUBDIVISION_KEYWORD = createAlternation(`
  ¶{1,2} §{1,2} paras? paragraphs? notes? footnotes? fn n clause cl section
  article art table figure item lines?
`);
/** A part of the cited page: ", para. 12" or ", note 4.2". */
const SUBDIVISION = `,${SPACE}${SUBDIVISION_KEYWORD}\\.?${SPACE}\\d{1,5}(?:\\.\\d{1,3}){0,3}${RANGE_END}`;
const REPORTING_VERB = createAlternation(`
  shows states says records confirms provides reads notes explains is was
`);
// "at 3" is a page only where the citation ends: not in "at 3 pm" or "at 10.30".
const BARE_PAGE = `at\\s{1,4}${PAGE_NUMBER}${RANGE_END}(?=${SPACE}(?:[;()\\[\\]]|[.,](?!\\d)|and\\s\\d|(?:and|or|with)\\s$|n\\.|${REPORTING_VERB}\\b|$))`;
const PAGE = `(?:${EXPLICIT_PAGE}|${BARE_PAGE})`;
const EXHIBIT_PART = '(?:\\s?\\([a-z]\\))';
const EMPHASIS = '(?:esp\\.|especially|in\\sparticular)';
// Without a comma, "at" may introduce an amount or a time: "valued at 45", "Email at 1430".
const QUANTITY = `(?:(?<=(?:[a-z]{3}ed|\\b(?:sent|set|sold|held))\\s)at\\s{1,4}\\d|at\\s{1,4}\\d{4})`;

const ADJACENT_PAGE_PATTERN = compilePattern(
  `^${EXHIBIT_PART}?[)\\]]?${SPACE}[,:/]?${SPACE}[(\\[]?(?:${EMPHASIS}\\s{1,4})?${PAGE}`,
);
const PDF_PAGE_PATTERN = compilePattern(
  `^${SPACE}[,(\\[]${SPACE}pdf${SPACE}${EXPLICIT_PAGE}`,
);
const PINPOINT_PATTERN = compilePattern(`^,?${SPACE}(?=at\\s)${PAGE}`);
const DESCRIBED_PAGE_PATTERN = compilePattern(
  `(?:[,(]|\\)|\\s(?!${QUANTITY})(?=at\\s|pp?\\.))${SPACE}${PAGE}`,
);
const LOWER_CASE_DESCRIPTION = createAlternation(`
  paras? paragraphs? clause dated letter e-?mails? minutes memo memorandum
  report notice invoice agreement contract draft extract
`);
const DESCRIPTION_START_PATTERN = new RegExp(
  `^${SPACE}(?:[,:(\\[]|${DASH})${SPACE}(?:[A-ZÀ-Þ\\d"“‘'¶§]|${LOWER_CASE_DESCRIPTION}\\b)`,
);
const OTHER_OWNER_PATTERN = compilePattern(
  `^${FURTHER_PAGES}(?:,?\\s{1,4}respectively|`,
  `\\s{1,4}(?:of\\s{1,4}(?!\\d|which\\b|(?:the\\s)?pdf)|above|below|supra|infra))`,
);
const LEADING_PAGE = `(?:(?:^|[\\s(])${PAGE_KEYWORD}|,${SPACE}at)${SPACE}${PAGE_NUMBER}${FURTHER_PAGES}(?:${SUBDIVISION})?`;
const PAGE_BEFORE_PATTERN = compilePattern(
  `${LEADING_PAGE}(?:,?${SPACE}[(\\[]|(,)${SPACE}|\\s{1,4}in\\s{1,4})$`,
);
const PREDICATE_PATTERN = /^\s(?!and\b|or\b|to\b|at\b)[a-z]/;
const PAGE_OF_PATTERN = compilePattern(
  `${LEADING_PAGE}\\s{1,4}of\\s{1,4}(?:(?:the|its|his|her|their)\\s{1,4})?`,
  `(?:[a-z]{1,20}(?:['’]s|s['’])\\s{1,4})?(?:([^()[\\],;]{1,80}?)${SPACE}[(\\[])?$`,
);
/** One noun, or capitalised words and a date: with anything else the label may be another document's. */
const TITLE_PATTERN =
  /^(?:[a-z]+|[A-ZÀ-Þ\d][^\s.]*)(?:\s+(?:(?:of|for|dated)\s+)?[A-ZÀ-Þ\d][^\s.]*)*$/;
/** Leaves a quotation's last character, which may end the sentence. */
const QUOTATION_PATTERN = /(["“])[^"“”]*([^"“”]["”])/g;

/** The pleading, but not correspondence: "Reply Letter", "Reply to Notice of Default". */
const REPLY = `Reply(?!\\s(?:to\\s(?:the\\s)?)?(?:Letter|E-?mail|Notice\\sof\\s(?!Arbitration)))`;
/** Documents of the proceedings, whose page numbers are not the exhibit's. */
const SUBMISSION_PATTERN = new RegExp(
  `\\b${createAlternation(`
    Memorial Rejoinder ${REPLY} Defence Defense Brief Submissions? Skeleton
    Statement\\sof\\sClaim Request\\sfor\\sArbitration Notice\\sof\\sArbitration
    Answer\\sto\\sthe\\sRequest (?:Opening|Closing)\\s(?:Statement|Presentation)
    So[CD] SO[CD] RfA NoA [CR]?PHB Mem Rej Transcript Tr Day\\s\\d{1,2}
    Hearing\\sBundle
  `)}\\b`,
);
/** Words that turn a description into a sentence, or towards another document. */
const PROSE_PATTERN = compilePattern(
  `\\b${createAlternation(`
    see cf compare contrast citing cited quoting quoted discussed referring
    referred relied mentioned described summari[sz]ed analy[sz]ed addressed
    attached annexed enclosing reproduced but which whereas while
    is are was were has had
  `)}\\b|,\\s{1,4}and\\b`,
);
const ABBREVIATION_PATTERN = compilePattern(
  `\\b(?:[a-z]|${createAlternation(`
    mr mrs ms dr prof messrs mme mlle sr sra jr hon amb eng ing lic capt col gen
    lt maj sgt adm gov sen no nos vs art arts para paras vol ed cl sec ch co inc
    ltd corp rev st tr jan feb mar apr jun jul aug sep sept oct nov dec arb int
    intl rep ser supp doc yb comp disp econ env transnat
  `)})\\.`,
);
// A semicolon, a full stop or a blank line.
const CLAUSE_BOUNDARY_PATTERN =
  /;|[.?!]["”’)]?(?:\s|\d{1,3}\s[A-Z])|\n\s{0,4}\n/;

function splitClauses(text) {
  return text
    .replace(new RegExp(ABBREVIATION_PATTERN, 'gi'), word => word.slice(0, -1))
    .split(CLAUSE_BOUNDARY_PATTERN);
}

function hasUnopenedBracket(text) {
  return /[)\]]./.test(text.replace(/\([^()]*\)|\[[^[\]]*\]/g, ''));
}

function isDescription(textWithQuotations) {
  const text = textWithQuotations.replace(QUOTATION_PATTERN, '$1$2');
  return (
    DESCRIPTION_START_PATTERN.test(text) &&
    splitClauses(`${text} `).length === 1 &&
    !hasUnopenedBracket(text) &&
    !SUBMISSION_PATTERN.test(text) &&
    !PROSE_PATTERN.test(text)
  );
}

function parsePageNumber(digits) {
  return Number(digits.replace(',', ''));
}

function createReference(match, textAfter) {
  const endOffset = match.index + match[0].length;
  const remainder = textAfter.slice(endOffset);
  if (OTHER_OWNER_PATTERN.test(remainder)) {
    return null;
  }
  // Links open PDF pages, so "p. 2 (PDF p. 12)" means page 12. In "p. 15, at p. 94" the
  // first number is where a law report starts.
  const [, explicitDigits, bareDigits] =
    PDF_PAGE_PATTERN.exec(remainder) ??
    PINPOINT_PATTERN.exec(remainder) ??
    match;
  return {page: parsePageNumber(explicitDigits ?? bareDigits), endOffset};
}

/**
 * Reads the page in `textAfter` that directly follows a label: ", p. 3".
 * @returns {{page: number, endOffset: number} | null}
 */
export function findAdjacentPage(textAfter) {
  const match = ADJACENT_PAGE_PATTERN.exec(textAfter);
  return match && createReference(match, textAfter);
}

/**
 * Reads the page in `textAfter` that follows a description: ", Site diary, p. 3".
 * @returns {{page: number, endOffset: number} | null}
 */
export function findDescribedPage(textAfter) {
  const match = DESCRIBED_PAGE_PATTERN.exec(textAfter);
  return match && isDescription(textAfter.slice(0, match.index))
    ? createReference(match, textAfter)
    : null;
}

/** Reads "page 3 of " or "page 3 of the Lease (" at the end of `textBefore`. */
function findPageOf(textBefore) {
  const [, digits, title] = PAGE_OF_PATTERN.exec(textBefore) ?? [];
  const isExhibitTitle =
    !title ||
    (TITLE_PATTERN.test(title) &&
      !new RegExp(SUBMISSION_PATTERN, 'i').test(title));
  return digits && isExhibitTitle ? parsePageNumber(digits) : null;
}

/** Reads the page that ends `textBefore`: "Study, p. 25 (" or "page 3 of ". */
export function findPageBefore(textBefore, textAfter) {
  const match = PAGE_BEFORE_PATTERN.exec(textBefore);
  if (!match) {
    return findPageOf(textBefore);
  }
  const [, digits, comma] = match;
  const clause = splitClauses(textBefore.slice(0, match.index)).pop();
  // In "As noted at p. 12, C-41 is a draft", the label is the subject of a new clause.
  const startsClause = comma && PREDICATE_PATTERN.test(textAfter);
  return startsClause || SUBMISSION_PATTERN.test(clause)
    ? null
    : parsePageNumber(digits);
}
