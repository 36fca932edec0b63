import fc from 'fast-check';
import {getDisplayRegion} from './presentation.js';

const LAYOUT = {
  pageSize: {width: 600, height: 800},
  viewSize: {width: 1600, height: 900},
  rotation: 0,
};
const TOP_HALF = {x: 0, y: 0, width: 1, height: 0.5};

const getRatio = ({width, height}) => (width * 600) / (height * 800);

test('fit-to-page shows the whole page', () => {
  expect(getDisplayRegion(LAYOUT, {region: null})).toBeNull();
});

test('a zoomed region takes the shape of the display', () => {
  const region = getDisplayRegion(LAYOUT, {region: TOP_HALF});

  expect(getRatio(region)).toBeCloseTo(16 / 9);
});

test('on a page turned sideways the region takes the turned shape', () => {
  const region = getDisplayRegion(
    {...LAYOUT, rotation: 90},
    {region: TOP_HALF},
  );

  expect(getRatio(region)).toBeCloseTo(9 / 16);
});

test('the last line of the page can be shown', () => {
  const {y, height} = getDisplayRegion(LAYOUT, {region: {...TOP_HALF, y: 0.5}});

  expect(y + height).toBeCloseTo(1);
});

test('a call-out is not cropped', () => {
  const callOutRegion = {x: 0.1, y: 0.1, width: 0.2, height: 0.6};

  expect(getDisplayRegion(LAYOUT, {region: TOP_HALF, callOutRegion})).toEqual(
    callOutRegion,
  );
});

test('the display region lies inside what the presenter sees', () => {
  const span = fc
    .tuple(fc.integer({min: 0, max: 100}), fc.integer({min: 10, max: 100}))
    .map(([travel, length]) => [(travel * (100 - length)) / 1e4, length / 100]);

  fc.assert(
    fc.property(span, span, ([x, width], [y, height]) => {
      const region = getDisplayRegion(LAYOUT, {region: {x, y, width, height}});

      expect(region.x).toBeGreaterThan(x - 1e-9);
      expect(region.y).toBeGreaterThan(y - 1e-9);
      expect(region.x + region.width).toBeLessThan(x + width + 1e-9);
      expect(region.y + region.height).toBeLessThan(y + height + 1e-9);
    }),
    {seed: 1},
  );
});
