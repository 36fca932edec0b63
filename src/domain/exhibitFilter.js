import {parseGoTo} from './citation.js';

/** A party filter is one of these, or a label prefix such as "C". */
export const PartyFilter = Object.freeze({ALL: '*', BRIEFS: '*briefs'});

function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`, whatever their case and accents. */
export function matchesWords(text, query) {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}

export function matchesPartyFilter(exhibit, partyFilter) {
  if (partyFilter === PartyFilter.BRIEFS) {
    return exhibit.kind === 'brief';
  }
  return partyFilter === PartyFilter.ALL || exhibit.prefix === partyFilter;
}

/** Returns the prefixes that `exhibits` use, in their order. */
export function listPrefixes(exhibits) {
  return [...new Set(exhibits.map(({prefix}) => prefix).filter(Boolean))];
}

/**
 * Returns the exhibits whose label starts with the label in `query`, in any spelling, or else those
 * whose label and title contain every word of `query`.
 */
export function filterExhibits(exhibits, query) {
  const label = parseGoTo(query)?.label;
  if (query.trim() === '') {
    return exhibits;
  }
  const labelMatches = exhibits.filter(
    exhibit => label && exhibit.label?.startsWith(label),
  );
  if (labelMatches.length > 0) {
    return labelMatches;
  }
  return exhibits.filter(exhibit =>
    matchesWords(`${exhibit.label ?? ''} ${exhibit.title}`, query),
  );
}
