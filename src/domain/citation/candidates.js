import {formatLabel, ORDINAL_SUFFIXES, parseLabel} from '../label.js';
import {
  compilePattern,
  createAlternation,
  DASH,
  EXHIBIT_KEYWORD,
  SPACE,
} from './patterns.js';

const LOOKAHEAD_LENGTH = 32;
const ORDINAL = `(?:${ORDINAL_SUFFIXES.join('|')})`;
const LANGUAGE_TAG = createAlternation(`
  eng spa esp fra fre deu ger por rus ita ara chi zho en es fr de pt ru
`);
const DETACHED_SUFFIX_PATTERN = compilePattern(
  `^(?:\\s?\\((${ORDINAL}|[a-z])\\)|${DASH}([a-z])(?![a-z\\d]|${DASH}))`,
);
// After a comma the list must go on or end: "Exhibits C-14, 15 March" has a date.
const LIST_NUMBER_PATTERN = new RegExp(
  [
    `^(?:(,${SPACE})(\\d{1,6})(?=[,;)\\]]|\\.(?!\\d)|\\sand\\s|$)`,
    `|(,?\\s(?:and|to|through|&)\\s|${DASH})(\\d{1,6})(?=[,;)\\]]|\\.(?!\\d)|\\s[a-z(]|$))`,
  ].join(''),
);

function compileLabelPattern(prefixes) {
  return new RegExp(
    [
      `\\b(?:(${EXHIBIT_KEYWORD})\\.?${SPACE}(?:nos?\\.?${SPACE})?)?`,
      `(${prefixes.join('|')})(\\s?${DASH}{1,2}${SPACE}|\\s?)(\\d{1,6})`,
      `(?:(?:\\s|${DASH})?(${ORDINAL})|([a-z]))?`,
      `(?:(?:${DASH}|[_/])${LANGUAGE_TAG}){0,2}(?![a-z\\d])`,
    ].join(''),
    'gi',
  );
}

function matchAt(pattern, text, index) {
  return pattern.exec(text.slice(index, index + LOOKAHEAD_LENGTH));
}

/** "C-41(a)" is exhibit C-41a if the matter has one, and otherwise a part of C-41. */
function attachSuffix(text, candidate, labels) {
  const match = matchAt(DETACHED_SUFFIX_PATTERN, text, candidate.endIndex);
  const label = match && candidate.label + (match[1] ?? match[2]).toLowerCase();
  return labels.has(label)
    ? {...candidate, label, endIndex: candidate.endIndex + match[0].length}
    : candidate;
}

function createCandidate(match) {
  const [source, keyword, prefix, separator, digits, ordinal, letter] = match;
  return {
    label: formatLabel({
      prefix: prefix.toUpperCase(),
      number: Number(digits),
      suffix: (ordinal ?? letter ?? '').toLowerCase(),
    }),
    startIndex: match.index,
    endIndex: match.index + source.length,
    keyword,
    separator,
    isUpperCase: prefix === prefix.toUpperCase(),
  };
}

/** Finds every prefix and number in `text`, whatever its context. */
export function findCandidates(text, {prefixes, labels}) {
  return Array.from(text.matchAll(compileLabelPattern(prefixes)), match =>
    attachSuffix(text, createCandidate(match), labels),
  );
}

/** Finds the ascending numbers that share `candidate`'s prefix: "C-14, 15 and 18". */
export function findListContinuation(text, candidate, labels) {
  const members = [];
  let previous = candidate;
  let match;
  while ((match = matchAt(LIST_NUMBER_PATTERN, text, previous.endIndex))) {
    const [separator, digits] = match.slice(1).filter(Boolean);
    const {prefix, number} = parseLabel(previous.label);
    const label = formatLabel({prefix, number: Number(digits)});
    if (Number(digits) <= number || !labels.has(label)) {
      break;
    }
    const startIndex = previous.endIndex + separator.length;
    previous = {label, startIndex, endIndex: startIndex + digits.length};
    members.push(previous);
  }
  return members;
}
