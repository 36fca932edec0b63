import {getRangeRects, joinWords} from '../pageText.js';
import {listTokens, locateTokenVariants} from './tokens.js';

const SNIPPET_LEAD_LENGTH = 24;
const SNIPPET_LENGTH = 120;
const NEARBY_HIT_DISTANCE = 60;

// The hyphen stays, because it may belong to the word.
const BROKEN_LINES = /(?<=\S)[-\u00ad\u2010\u2011]\n/g;

function matchesAt(locatedTokens, startIndex, {tokens, isPrefix}) {
  return tokens.every((expectedToken, index) => {
    const token = locatedTokens[startIndex + index]?.token ?? '';
    return isPrefix && index === tokens.length - 1
      ? token.startsWith(expectedToken)
      : token === expectedToken;
  });
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start < previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/** Returns the `{start, end}` range of each occurrence of a term in `text`, in text order. */
function findHitRanges(text, terms) {
  const ranges = [];
  for (const locatedTokens of locateTokenVariants(text)) {
    locatedTokens.forEach(({start}, index) => {
      for (const term of terms) {
        if (matchesAt(locatedTokens, index, term)) {
          const {end} = locatedTokens[index + term.tokens.length - 1];
          ranges.push({start, end});
        }
      }
    });
  }
  return mergeRanges(ranges);
}

/** Returns one rect for each line of each occurrence of a term in a page's `words`. */
export function findHitRects(words, terms) {
  const {text, offsets} = joinWords(words);
  return findHitRanges(text, terms).flatMap(range =>
    getRangeRects(words, offsets, range),
  );
}

/** Prepares a short text, such as a title, for `containsTerms`. */
export function getMatchText(text) {
  return ` ${listTokens(text).join(' ')} `;
}

export function containsTerms(matchText, terms) {
  return terms.every(({tokens, isPrefix}) =>
    matchText.includes(` ${tokens.join(' ')}${isPrefix ? '' : ' '}`),
  );
}

/** Returns the first hit that has the most different words among the hits shortly after it. */
function findBestHit(text, hits, termCount) {
  const scores = hits.map(({start}, index) => {
    const nearbyWords = hits
      .slice(index, index + termCount)
      .filter(hit => hit.end - start <= NEARBY_HIT_DISTANCE)
      .map(hit => text.slice(hit.start, hit.end).toLowerCase());
    return new Set(nearbyWords).size;
  });
  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return hits[scores.indexOf(bestScore)] ?? {start: 0, end: 0};
}

/** Returns whole words of `text`, from shortly before `hit` onwards. */
function getSnippetRange(text, hit) {
  const earliestStart = Math.max(0, hit.start - SNIPPET_LEAD_LENGTH);
  const latestEnd = Math.max(hit.end, earliestStart + SNIPPET_LENGTH);
  const lead = text.slice(earliestStart, hit.start);
  const tail = text.slice(hit.end, latestEnd);
  return {
    start: earliestStart === 0 ? 0 : earliestStart + lead.search(/\s/) + 1,
    end:
      latestEnd >= text.length
        ? text.length
        : hit.end + Math.max(0, tail.search(/\s\S*$/)),
  };
}

/** Returns the words around the best hit in `text` on one line, as `{text, isHit}` segments. */
export function createSnippet(text, terms) {
  const trimmedText = text.trim();
  const hits = findHitRanges(trimmedText, terms);
  const {start, end} = getSnippetRange(
    trimmedText,
    findBestHit(trimmedText, hits, terms.length),
  );
  const getText = (from, to) =>
    trimmedText.slice(from, to).replace(BROKEN_LINES, '-').replace(/\s+/g, ' ');

  const shownHits = hits.filter(hit => hit.start >= start && hit.end <= end);
  const segments = [];
  let prefix = start > 0 ? '…' : '';
  let position = start;
  for (const hit of shownHits) {
    segments.push(
      {text: prefix + getText(position, hit.start), isHit: false},
      {text: getText(hit.start, hit.end), isHit: true},
    );
    prefix = '';
    position = hit.end;
  }
  const suffix = end < trimmedText.length ? '…' : '';
  segments.push({text: getText(position, end) + suffix, isHit: false});
  return segments.filter(segment => segment.text);
}
