import {getDropIndex, getRowShift} from './reorder.js';

const HEIGHTS = [80, 120, 80];

test.each([
  {fromIndex: 0, distance: 0, expected: 0},
  {fromIndex: 0, distance: 59, expected: 0},
  {fromIndex: 0, distance: 61, expected: 1},
  {fromIndex: 0, distance: 9999, expected: 2},
  {fromIndex: 2, distance: -161, expected: 0},
])(
  'row $fromIndex moved by $distance lands at $expected',
  ({fromIndex, distance, expected}) => {
    expect(getDropIndex(HEIGHTS, fromIndex, distance)).toBe(expected);
  },
);

test('only the rows between the origin and the drop index shift', () => {
  const drag = {fromIndex: 3, toIndex: 1, rowHeight: 80};

  expect([0, 1, 2, 3, 4].map(index => getRowShift(index, drag))).toEqual([
    0, 80, 80, 0, 0,
  ]);
});
