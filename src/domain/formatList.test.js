import {formatList} from './formatList.js';

test.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formatList writes %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
