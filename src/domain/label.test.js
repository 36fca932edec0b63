import {compareLabels, formatLabel, getExhibitId, parseLabel} from './label.js';

const MATTER_ID = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';

test.each([
  ['C-41', 'C-41'],
  ['c 041', 'C-41'],
  ['CL8bis', 'CL-8bis'],
  ['R-12 bis', 'R-12bis'],
  ['C–252A', 'C-252a'],
])('"%s" has the canonical spelling %s', (text, expected) => {
  expect(formatLabel(parseLabel(text))).toBe(expected);
});

test.each(['', '41', 'Factual Exhibits', 'C-41 Letter'])(
  '"%s" is not a label',
  text => {
    expect(parseLabel(text)).toBeNull();
  },
);

test('labels sort in natural order', () => {
  const expected = ['C-2', 'C-10', 'C-10a', 'C-10ter', 'C-10quater', 'CL-1'];

  const sorted = [...expected].reverse().map(parseLabel).sort(compareLabels);

  expect(sorted.map(formatLabel)).toEqual(expected);
});

test('an exhibit id is the UUIDv5 of the label in the matter id namespace', () => {
  expect(getExhibitId(MATTER_ID, 'www.example.com')).toBe(
    '2ed6657d-e927-568b-95e1-2665a8aea6a2',
  );
});
