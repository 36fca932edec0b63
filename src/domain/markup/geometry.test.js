import {
  findMarkupsNear,
  getClusterBounds,
  getMarkedRegion,
} from './geometry.js';

const pageSize = {width: 1000, height: 1000};

const createInk = (...points) => ({
  path: {width: 0.002, points: points.map(point => [...point, 0.5])},
});

const findNear = (markup, from, to) =>
  findMarkupsNear([markup], {from, to, radius: 5, pageSize});

test('a fast eraser finds a stroke between two of its samples', () => {
  const markup = createInk([0.1, 0.5], [0.9, 0.5]);

  expect(findNear(markup, {x: 0.5, y: 0.1}, {x: 0.5, y: 0.9})).toEqual([
    markup,
  ]);
});

test('a point inside a loop does not find it', () => {
  const markup = createInk([0.1, 0.1], [0.9, 0.1], [0.9, 0.9], [0.1, 0.9]);

  expect(findNear(markup, {x: 0.5, y: 0.5})).toEqual([]);
});

test('a dot is found within the radius', () => {
  const markup = createInk([0.5, 0.5]);

  expect(findNear(markup, {x: 0.505, y: 0.5})).toEqual([markup]);
});

test('a snapped highlight is found on its lines only', () => {
  const rects = [
    {x: 0.7, y: 0.1, width: 0.2, height: 0.02},
    {x: 0.1, y: 0.13, width: 0.2, height: 0.02},
  ];

  expect(findNear({path: {rects}}, {x: 0.2, y: 0.14})).toHaveLength(1);
  expect(findNear({path: {rects}}, {x: 0.2, y: 0.11})).toHaveLength(0);
});

test('neighbouring strokes form one cluster', () => {
  const markups = [
    createInk([0.1, 0.1]),
    createInk([0.11, 0.1]),
    createInk([0.5, 0.5]),
  ];

  expect(getClusterBounds(markups, 10, pageSize)).toEqual([
    {x: 99, y: 99, width: 12, height: 2},
    {x: 499, y: 499, width: 2, height: 2},
  ]);
});

test('the marked region holds distant markings and their padding', () => {
  const markups = [createInk([0.1, 0.2]), createInk([0.5, 0.4])];

  expect(getMarkedRegion(markups, 9, pageSize)).toEqual({
    x: 0.09,
    y: 0.19,
    width: 0.42,
    height: 0.22,
  });
});
