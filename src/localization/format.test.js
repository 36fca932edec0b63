import {formatByteSize, formatCount, formatExhibitDate} from './format';

test.each([
  ['2022-03-09', '9 March 2022'],
  ['2022-03', 'March 2022'],
  ['2022', '2022'],
  [null, 'Undated'],
])('exhibit date %s reads "%s"', (date, expected) => {
  expect(formatExhibitDate(date)).toBe(expected);
});

test.each([
  [1, '1 page'],
  [2340, '2,340 pages'],
])('a count of %i reads "%s"', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  [900, '1 KB'],
  [412_000_000, '412 MB'],
  [6_100_000_000, '6.1 GB'],
])('%i bytes read "%s"', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});
