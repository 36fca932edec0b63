import {createLayout} from '../viewport.js';
import {findTappedLink} from './hitTest.js';

// At this size a page fraction of 0.001 is one point.
const SIZE = {width: 1000, height: 1000};
const createLink = (...positions) => ({
  rects: positions.map(([x, y]) => ({x, y, width: 0.1, height: 0.01})),
});

function tap(links, x, y, {scale = 1, rotation = 0} = {}) {
  const layout = createLayout({pageSize: SIZE, viewSize: SIZE, rotation});
  return findTappedLink(links, {x, y}, {layout, viewport: {scale, x: 0, y: 0}});
}

const link = createLink([0.2, 0.5]);

test('a link of 10 points has a target 44 points high', () => {
  const offsets = [-0.023, -0.021, 0.021, 0.023];
  expect(offsets.map(offset => tap([link], 0.25, 0.505 + offset))).toEqual([
    null,
    link,
    link,
    null,
  ]);
});

test('the target does not grow with the zoom', () => {
  expect(tap([link], 0.25, 0.52, {scale: 4})).toBeNull();
});

test('the target follows a rotated page', () => {
  expect(tap([link], 0.29, 0.52, {rotation: 90})).toBe(link);
});

test('the nearer of two overlapping targets wins', () => {
  const nextLineLink = createLink([0.2, 0.515]);
  expect(tap([link, nextLineLink], 0.25, 0.514)).toBe(nextLineLink);
});

test('a wrapped link is not tappable between its two ends', () => {
  expect(tap([createLink([0.8, 0.5], [0.1, 0.515])], 0.5, 0.51)).toBeNull();
});
