import {findLabels} from './findLabels.js';
import {
  findAdjacentPage,
  findDescribedPage,
  findPageBefore,
  MAX_REFERENCE_LENGTH,
} from './pageReference.js';
import {splitBlocks} from './textBlocks.js';

const ALIAS_SEPARATOR_PATTERN = /^\s{0,4}\/\s{0,4}$/;
const LABEL_INTRODUCTION_PATTERN = /^\s{0,4}[,([]\s{0,4}$/;

/** "C-36 / R-12, p. 5" is one document under both parties' labels, so the page is that of both. */
function shareAliasPages(text, citations) {
  return citations.map((citation, index) => {
    const next = citations[index + 1];
    const isAlias =
      citation.page === null &&
      next &&
      ALIAS_SEPARATOR_PATTERN.test(
        text.slice(citation.endIndex, next.startIndex),
      );
    return {...citation, page: (isAlias ? next.page : citation.page) ?? 1};
  });
}

/** In "Letter, p. 4, C-1, Memo, p. 6, C-2", each page precedes its label, so page 6 is C-2's. */
function findOwnDescribedPage(textAfter, pageBefore) {
  const reference = findDescribedPage(textAfter);
  const precedesNextLabel =
    reference &&
    LABEL_INTRODUCTION_PATTERN.test(textAfter.slice(reference.endOffset));
  return precedesNextLabel && pageBefore !== null ? null : reference;
}

function findBlockCitations(text, matter) {
  const candidates = findLabels(text, matter);
  const citations = [];
  // Text before this index belongs to an earlier label.
  let consumedIndex = 0;
  candidates.forEach(({label, startIndex, endIndex, isCitation}, index) => {
    const textBefore = text.slice(
      Math.max(consumedIndex, startIndex - MAX_REFERENCE_LENGTH),
      startIndex,
    );
    const textAfter = text.slice(
      endIndex,
      Math.min(
        candidates[index + 1]?.startIndex ?? text.length,
        endIndex + MAX_REFERENCE_LENGTH,
      ),
    );
    const adjacent = findAdjacentPage(textAfter);
    const pageBefore = findPageBefore(textBefore, textAfter);
    const reference = adjacent ?? findOwnDescribedPage(textAfter, pageBefore);
    consumedIndex = endIndex + (reference?.endOffset ?? 0);
    if (isCitation) {
      citations.push({
        label,
        page: reference?.page ?? pageBefore,
        startIndex,
        endIndex: adjacent ? consumedIndex : endIndex,
      });
    }
  });
  return shareAliasPages(text, citations);
}

/**
 * Finds the exhibit citations in `text`, in text order and in linear time.
 *
 * A label outside `labels` counts only after "Exhibit", "Exh." or "Ex.". `page`
 * is the first cited page, or 1 if none certainly belongs to the exhibit. The
 * range covers the keyword, the label and a directly following page.
 *
 * @param {string} text
 * @param {{prefixes: string[], labels: Set<string>}} matter
 * @returns {{label: string, page: number, startIndex: number, endIndex: number}[]}
 */
export function findCitations(text, matter) {
  if (matter.prefixes.length === 0) {
    return [];
  }
  return splitBlocks(text).flatMap(block =>
    findBlockCitations(block.text, matter).map(citation => ({
      ...citation,
      startIndex: block.offset + citation.startIndex,
      endIndex: block.offset + citation.endIndex,
    })),
  );
}
