import {findPageLinks} from './pageLinks.js';

const MATTER = {matterId: 'aster', prefixes: ['C'], labels: new Set(['C-41'])};
const RECT = {x: 0.1, y: 0.8, width: 0.2, height: 0.02};

function findUriTargets(uri) {
  return findPageLinks({words: [], links: [{rect: RECT, uri}]}, MATTER).map(
    ({label, targetPage}) => `${label} p${targetPage}`,
  );
}

test.each([
  ['Exhibits/C-0041%20Letter.pdf#page=3', ['C-41 p3']],
  ['..\\Exhibits\\C-41 10% retention.pdf', ['C-41 p1']],
  ['app://matter/aster/exhibit/C-41?page=2', ['C-41 p2']],
  ['app://matter/birch/exhibit/C-41?page=2', []],
  ['app://matter/aster/brief/memorial?page=2', []],
  ['https://example.org/cases/C-41.pdf', []],
  ['Exhibits/X-41.pdf', []],
])(
  'resolves the PDF link %s to %j without a list of files',
  (uri, expected) => {
    expect(findUriTargets(uri)).toEqual(expected);
  },
);

test.each([
  ['See Exhibit C-41', 'Page 3 of 40'],
  ['See Exhibit C-41, p.', '12'],
])('"%s" does not take its page from the footer "%s"', (...lines) => {
  const words = lines.map((text, lineIndex) => ({
    text,
    lineIndex,
    x: 0.1,
    y: 0.8 + lineIndex / 10,
    width: 0.3,
    height: 0.02,
  }));
  const matter = {prefixes: ['C'], labels: new Set(['C-41'])};

  expect(findPageLinks({words, links: []}, matter)).toMatchObject([
    {label: 'C-41', targetPage: 1},
  ]);
});
