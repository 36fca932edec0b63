import {formatCount} from './report.js';

test.each([
  [0, '0 pages'],
  [1, '1 page'],
  [999, '999 pages'],
  [1000, '1,000 pages'],
  [1234567, '1,234,567 pages'],
])('formatCount writes %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'page')).toBe(expected);
});
