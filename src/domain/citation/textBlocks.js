import {createAlternation, DASH, PAGE_KEYWORD, SPACE} from './patterns.js';

/** Separates texts that do not continue each other, as a form feed separates pages. */
export const BLOCK_SEPARATOR = '\f';

const INLINE_SPACE = '[^\\S\\n]{0,4}';
const MONTH = createAlternation(`
  Jan January Feb February Mar March Apr April May Jun June Jul July Aug August
  Sep Sept September Oct October Nov November Dec December
`);
const LOWER_CASE_NOTE_START = createAlternation(`
  ibid id idem see cf op https? www
`);
/** The start of a footnote's or paragraph's text. A bracketed label continues a citation. */
const BLOCK_TEXT = `(?:[A-ZÀ-Þ"“‘']|\\[(?!Ex|[A-Z]{1,6}${DASH})|${LOWER_CASE_NOTE_START}\\b)`;
const FOOTNOTE_START = `\\d{1,3}\\s{1,4}(?!${MONTH}\\b)${BLOCK_TEXT}`;
/** "Page 3", "Page 3 of 40", "3 of 40" or "3 | Page". */
const FOOTER = `(?:Page \\d{1,5}|(?:Page )?\\d{1,5} ?(?:of|/) ?\\d{1,5}|\\d{1,5}(?= ?\\|))${INLINE_SPACE}(?:[\\n|]|$)`;

const PAGE_INTRODUCTION = `\\b(?:${PAGE_KEYWORD}|Pages?|PAGES?|P[Pp]?\\.|at)${INLINE_SPACE}`;
/** "12", "12.", "12)" or "4.2". */
const BLOCK_NUMBER = '\\d{1,5}(?:\\.\\d{1,3}){0,3}[.)]?';
/** After "p.", each of these may be something other than the cited page. */
const UNCERTAIN_PAGE = [
  '\\n',
  `${BLOCK_NUMBER}\\s{1,4}${BLOCK_TEXT}`,
  '\\d{1,5}\\.[^\\S\\n]{1,4}[a-z]',
  `${BLOCK_NUMBER}[^\\S\\n]{1,4}\\(?\\d`,
  `\\d{1,5}${INLINE_SPACE}\\n${SPACE}\\S`,
].join('|');

const BLOCK_BOUNDARY_PATTERN = new RegExp(
  [
    BLOCK_SEPARATOR,
    `\\n(?=${INLINE_SPACE}(?:${FOOTNOTE_START}|${FOOTER}))`,
    `\\n(?<=${PAGE_INTRODUCTION}\\n)(?=${INLINE_SPACE}(?:${UNCERTAIN_PAGE}))`,
  ].join('|'),
);

/**
 * Splits `text` at each `BLOCK_SEPARATOR`, and at each line break before a number that may
 * belong to a footnote, a paragraph or a footer. No citation spans two blocks.
 * @returns {{text: string, offset: number}[]} `offset` is the block's index in `text`.
 */
export function splitBlocks(text) {
  let nextOffset = 0;
  return text.split(BLOCK_BOUNDARY_PATTERN).map(blockText => {
    const offset = nextOffset;
    nextOffset += blockText.length + 1;
    return {text: blockText, offset};
  });
}
