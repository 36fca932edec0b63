import {findCitations} from './findCitations.js';

const MATTER = {prefixes: ['C', 'R'], labels: new Set(['C-12', 'C-41', 'R-7'])};

const findTargets = text =>
  findCitations(text, MATTER).map(({label, page}) => `${label} p${page}`);

test.each([
  ['a footnote', '12 See the Reply.'],
  ['a footnote in lower case', '12 ibid.'],
  ['a footnote with a quotation', '12 “The price is fixed.”'],
  ['a footnote with a law report', '12 [2019] EWHC 100.'],
  ['a footnote with a statute', '12 28 U.S.C. § 1782.'],
  ['a footnote with a month', '12 March minutes.'],
  ['a footnote below its number', '12\nSee the Reply.'],
  ['a numbered paragraph', '12. The Claimant replied.'],
  ['a numbered paragraph in lower case', '12. the Claimant replied.'],
  ['a numbered subparagraph', '12.4 The Claimant replied.'],
  ['a page number before the next page', '12\nthe Claimant replied.'],
  ['a page number after a blank line', '\n12'],
  ['a footer', '12 of 40'],
])('"p." does not take its page from %s', (_, nextLine) => {
  expect(findTargets(`See C-41, p.\n${nextLine}`)).toEqual(['C-41 p1']);
});

test.each([
  'C-41, p.\n3',
  'C-41, p.\n3.\n14 See the Reply.',
  'C-41, p.\n3 shows the price.',
  'C-41, p.\n3 (emphasis added).',
  'C-41, pp.\n3-5. The Claimant replied.',
  '(C-41, p.\n3). The Claimant replied.',
  'Letter, p.\n3 [C-41]',
  'C-41, Letter of\n9 March 2022, p. 3.',
])('%j keeps its wrapped page', text => {
  expect(findTargets(text)).toEqual(['C-41 p3']);
});

test('a label does not take its number from a footnote', () => {
  expect(findTargets('See Exhibit C-\n12 See the Reply.')).toEqual([]);
});

test('a description does not continue into a footnote that starts like a month', () => {
  expect(findTargets('C-41, Letter\n12 Decision, p. 4.')).toEqual(['C-41 p1']);
});

test('the range of a citation in a later block is an index in the whole text', () => {
  const text = 'C-41, p.\n12 See R-7, p. 2.';

  const {startIndex, endIndex} = findCitations(text, MATTER)[1];

  expect(text.slice(startIndex, endIndex)).toBe('R-7, p. 2');
});
