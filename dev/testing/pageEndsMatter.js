import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createMatterDirectory, createTextPdf} from './matterDirectory';

/**
 * The links of each page of `fixtures/pageEnds.pdf`, a word processor's output in which every
 * line with a citation but one ends in "p.". The next line starts with the cited page on page 1,
 * and with a paragraph's, a footnote's or the page's own number on the others.
 */
export const PAGE_END_LINKS = [
  ['C-1 p3', 'C-3 p5', 'C-4 p9', 'C-2 p4'],
  ['C-5 p1', 'C-6 p1', 'C-7 p2'],
  ['C-8 p1'],
  [],
  ['C-9 p1'],
  [],
];

export const formatLink = ({label, targetPage}) => `${label} p${targetPage}`;

/** Returns the paths of a matter with C-1 to C-9, and the fixture at `relativePath`. */
export function createPageEndsMatter(relativePath) {
  const exhibits = Array.from({length: 9}, (_, index) => [
    `C-${index + 1}.pdf`,
    createTextPdf([`Letter ${index + 1}. The works were late.\n`.repeat(15)]),
  ]);
  return createMatterDirectory({
    ...Object.fromEntries(exhibits),
    [relativePath]: readFileSync(path.join(__dirname, 'fixtures/pageEnds.pdf')),
  });
}
