import {formatCount, formatList} from './report.js';

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [999, '999 pages'],
  [1000, '1,000 pages'],
  [1234567, '1,234,567 pages'],
])('formatCount writes %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formatList writes %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
