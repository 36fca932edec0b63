import {findCandidates, findListContinuation} from './candidates.js';
import {
  continuesCode,
  hasForeignNoun,
  isInCitingPosition,
  startsCode,
} from './labelContext.js';
import {findAdjacentPage, MAX_REFERENCE_LENGTH} from './pageReference.js';
import {compilePattern, DASH, SPACE} from './patterns.js';

const MAX_SEPARATOR_LENGTH = 16;
const LIST_SEPARATOR_PATTERN = compilePattern(
  `^,?${SPACE}(?:and|or|to|through|&|/|${DASH})?${SPACE}$`,
);
const PLURAL_KEYWORD_PATTERN = /(?:s|xx)$/i;
const LETTER_PATTERN = /[a-zà-öø-ž]/i;

/** Whether only a list or range separator stands between two candidates. */
function areListed(text, first, second) {
  return (
    Boolean(first && second) &&
    second.startIndex - first.endIndex <= MAX_SEPARATOR_LENGTH &&
    LIST_SEPARATOR_PATTERN.test(text.slice(first.endIndex, second.startIndex))
  );
}

/** Without "Exhibit", a label needs its hyphen, or a page or position that marks it. */
function hasCitationForm(text, candidate) {
  const {separator, endIndex} = candidate;
  if (separator !== '') {
    return separator.trim() !== '';
  }
  return (
    isInCitingPosition(text, candidate) ||
    findAdjacentPage(text.slice(endIndex, endIndex + MAX_REFERENCE_LENGTH)) !==
      null
  );
}

/**
 * Classifies a candidate as 'list' (introduced by "Exhibits"), 'citation',
 * 'foreign' (another kind of identifier) or 'unknown'. The members of a list
 * inherit 'list' and 'foreign' from `previousKind`.
 */
function classifyCandidate(text, candidate, {previousKind, hasNext, labels}) {
  if (candidate.keyword) {
    return PLURAL_KEYWORD_PATTERN.test(candidate.keyword) ? 'list' : 'citation';
  }
  if (
    previousKind === 'foreign' ||
    LETTER_PATTERN.test(text.charAt(candidate.startIndex - 1)) ||
    hasForeignNoun(text, candidate) ||
    (!previousKind && continuesCode(text, candidate)) ||
    (!hasNext && startsCode(text, candidate))
  ) {
    return 'foreign';
  }
  if (previousKind === 'list' && candidate.isUpperCase) {
    return 'list';
  }
  return candidate.isUpperCase &&
    labels.has(candidate.label) &&
    hasCitationForm(text, candidate)
    ? 'citation'
    : 'unknown';
}

/**
 * Finds the labels in `text`, in text order, without other kinds of identifier.
 * @returns {{label: string, startIndex: number, endIndex: number, isCitation: boolean}[]}
 */
export function findLabels(text, {prefixes, labels}) {
  const candidates = findCandidates(text, {prefixes, labels});
  let kind = null;
  return candidates.flatMap((candidate, index) => {
    const isListed = areListed(text, candidates[index - 1], candidate);
    kind = classifyCandidate(text, candidate, {
      previousKind: isListed ? kind : null,
      hasNext: areListed(text, candidate, candidates[index + 1]),
      labels,
    });
    if (kind === 'foreign') {
      return [];
    }
    const {label, startIndex, endIndex} = candidate;
    const isCitation = kind === 'citation' || kind === 'list';
    const continuation =
      kind === 'list' ? findListContinuation(text, candidate, labels) : [];
    return [{label, startIndex, endIndex}, ...continuation].map(member => ({
      ...member,
      isCitation,
    }));
  });
}
