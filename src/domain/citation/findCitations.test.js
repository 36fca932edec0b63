import {findCitations} from './findCitations.js';
import awardForms from './fixtures/awardForms.json';
import footnoteForms from './fixtures/footnoteForms.json';
import furtherForms from './fixtures/furtherForms.json';
import mixedForms from './fixtures/mixedForms.json';
import submissionForms from './fixtures/submissionForms.json';

const PREFIXES = 'C R CL RL CLA RLA CWS RWS CER RER'.split(' ');
const MATTER = {prefixes: PREFIXES, labels: new Set(['C-41', 'R-7'])};

function findTargets(text, matter = MATTER) {
  return findCitations(text, matter).map(({label, page}) => ({label, page}));
}

function findCitedText(text) {
  return findCitations(text, MATTER).map(({startIndex, endIndex}) =>
    text.slice(startIndex, endIndex),
  );
}

// All sets are invented sentences, model-labelled.
describe.each([
  ['forms of real submissions', submissionForms],
  ['further forms', furtherForms],
  ['footnote forms', footnoteForms],
  ['mixed forms', mixedForms],
  ['forms of awards', awardForms],
])('%s', (_, sentences) => {
  const labels = new Set(
    sentences.flatMap(({expected}) => expected.map(({label}) => label)),
  );

  test.each(sentences)('$description', ({text, expected}) => {
    expect(findTargets(text, {prefixes: PREFIXES, labels})).toEqual(expected);
  });
});

describe('a label that the matter lacks', () => {
  test('is a citation after "Exhibit"', () => {
    expect(findTargets('See Exhibit C-99, p. 2.')).toEqual([
      {label: 'C-99', page: 2},
    ]);
  });

  test('is a citation in a list after "Exhibits"', () => {
    expect(findCitedText('See Exhibits C-41 and C-99.')).toEqual([
      'Exhibits C-41',
      'C-99',
    ]);
  });

  test('is no citation by itself', () => {
    expect(findTargets('See C-99, p. 2.')).toEqual([]);
  });

  test('does not pass its page to the next label', () => {
    expect(findTargets('See C-99, p. 2 (R-7).')).toEqual([
      {label: 'R-7', page: 1},
    ]);
  });
});

test.each([
  ['an amount', 'Exhibit C-41, Shares valued at 45.', [1]],
  ['a time', 'Exhibit C-41, Email of 3 May 2020 at 1430.', [1]],
  ['a time before a page', 'Exhibit C-41, Email sent at 1030, p. 4.', [4]],
  ['another exhibit’s page', 'C-41 and R-7, pp. 3 and 5 respectively.', [1, 1]],
  ['the page of an earlier clause', 'As noted at p. 12, C-41 is a draft.', [1]],
  ['a page of a submission', 'See page 8 of the Reply (C-41).', [1]],
  [
    'a page of the reply to a notice of arbitration',
    'Reply to the Notice of Arbitration, p. 8 (C-41).',
    [1],
  ],
  ['a page of an abbreviated submission', 'SoD, p. 12 (C-41).', [1]],
  ['a page of a hearing day', 'Day 3, p. 112, lines 4-9 (C-41).', [1]],
  ['a page of the hearing bundle', 'C-41, Hearing Bundle, p. 1204.', [1]],
  [
    'a page of a document that mentions the exhibit',
    'C-41, Letter, mentioned in the Lund Report at p. 7.',
    [1],
  ],
  [
    'a page of another document',
    'Page 8 of the Report cites the lease (C-41).',
    [1],
  ],
  [
    'a page after a quoted sentence',
    'C-41, “It is over.” Lund Report, p. 3.',
    [1],
  ],
])('%s is not taken for the cited page', (_, text, expectedPages) => {
  expect(findTargets(text).map(({page}) => page)).toEqual(expectedPages);
});

test.each([
  ['R-7 at 3 and C-41 at 5.', [3, 5]],
  ['Exhibit C-41, Letter at 3.', [3]],
  ['Letter, p. 4, Exhibit C-41, Memo, p. 6, Exhibit R-7.', [4, 6]],
  ['Exhibit C-41, in particular pp. 3-4.', [3]],
])('reads the pages of "%s"', (text, expectedPages) => {
  expect(findTargets(text).map(({page}) => page)).toEqual(expectedPages);
});

describe('the range of a citation', () => {
  test('covers the keyword, the label and an adjacent page', () => {
    expect(findCitedText('As shown (Exhibit C-41, pp. 3-5).')).toEqual([
      'Exhibit C-41, pp. 3-5',
    ]);
  });

  test('excludes a description', () => {
    expect(findCitedText('R-7, Notice of delay, p. 2.')).toEqual(['R-7']);
  });
});

test('a matter without prefixes has no citations', () => {
  const matter = {prefixes: [], labels: new Set()};
  expect(findTargets('Exhibit 41, p. 3', matter)).toEqual([]);
});
