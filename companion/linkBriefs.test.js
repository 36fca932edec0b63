import {
  createPageEndsMatter,
  formatLink,
  PAGE_END_LINKS,
} from '../dev/testing/pageEndsMatter';
import {createBundle} from './createBundle.js';
import {linkBriefs} from './linkBriefs.js';
import {Report} from './report.js';

const MATTER_ID = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';
const LINE_RECT = {x: 0, y: 0.5, width: 1, height: 0.02};
const EXHIBITS = [
  ['C-41', 'Supply contract.pdf'],
  ['R-7', 'R-7.pdf'],
].map(([label, name]) => ({
  label,
  file: {name, relativePath: name},
  analysis: {pageCount: 5},
}));

/** Links a brief of one line of `text`, all of which is a hyperlink if there is a `uri`. */
function linkLine(text, uri) {
  const words = text.split(' ').map((word, index) => ({
    ...LINE_RECT,
    text: word,
    lineIndex: 0,
    x: index / 10,
    width: 0.08,
  }));
  const report = new Report();
  const links = linkBriefs(
    {
      matterId: MATTER_ID,
      briefs: [{id: 'brief-id', file: {relativePath: 'briefs/Reply.pdf'}}],
      exhibits: EXHIBITS,
      prefixes: ['C', 'R'],
      readLayout: () => [{words, links: uri ? [{rect: LINE_RECT, uri}] : []}],
    },
    report,
  );
  return {links, warnings: report.warnings};
}

test('links a citation in the text', () => {
  expect(linkLine('See Exhibit C-41, p. 3 here').links).toEqual([
    {
      sourceDocId: 'brief-id',
      page: 1,
      label: 'C-41',
      targetPage: 3,
      rects: [{...LINE_RECT, x: 0.1, width: 0.38}],
    },
  ]);
});

test.each([
  ['../Supply%20contract.pdf#page=4', 'C-41', 4],
  ['C:\\Case\\Supply contract.PDF#[1,{"name":"Fit"}]', 'C-41', 2],
  ['Old name/R-007 Letter.pdf', 'R-7', 1],
  ['https://dms.example/files/Supply%20contract.pdf?version=2', 'C-41', 1],
  [`app://matter/${MATTER_ID}/exhibit/R-7?page=5`, 'R-7', 5],
])('keeps the hyperlink %s', (uri, label, targetPage) => {
  expect(linkLine('the contract', uri).links).toMatchObject([
    {label, targetPage, rects: [LINE_RECT]},
  ]);
});

test.each([
  'https://awards.example/other-case/C-41.pdf',
  'Statement of Claim.pdf',
  'app://matter/another-matter/exhibit/C-41?page=1',
])('drops the hyperlink %s', uri => {
  expect(linkLine('the contract', uri).links).toEqual([]);
});

test.each([
  ['R-7.pdf#[0,{"name":"Fit"}]', 3],
  ['R-7.pdf#page=4', 4],
])('makes one link of a citation and its hyperlink %s', (uri, targetPage) => {
  expect(linkLine('R-7, p. 3', uri).links).toMatchObject([
    {label: 'R-7', targetPage},
  ]);
});

test('follows the text, and warns, if its hyperlink opens another exhibit', () => {
  expect(linkLine('Exhibit C-41', 'R-7.pdf')).toMatchObject({
    links: [{label: 'C-41'}],
    warnings: [
      expect.stringContaining('cites C-41, but its hyperlink opens R-7'),
    ],
  });
});

test.each([
  [
    'Exhibit R-9',
    '"briefs/Reply.pdf" cites R-9 on page 1, but R-9 is not in the bundle.',
  ],
  [
    'Exhibit R-7, p. 9',
    '"briefs/Reply.pdf" cites page 9 of R-7 on page 1, but R-7 has 5 pages.',
  ],
])('reports the citation "%s"', (text, warning) => {
  expect(linkLine(text).warnings).toEqual([warning]);
});

test('takes only a wrapped page from the line after "p." in a word processor’s PDF', async () => {
  const {manifest} = await createBundle(
    await createPageEndsMatter('briefs/Reply.pdf'),
  );

  const pageLinks = PAGE_END_LINKS.map((_, index) =>
    manifest.links.filter(link => link.page === index + 1).map(formatLink),
  );
  expect(pageLinks).toEqual(PAGE_END_LINKS);
});
