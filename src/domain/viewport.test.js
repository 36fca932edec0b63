import fc from 'fast-check';
import {
  convertPageToView,
  convertViewToPage,
  createLayout,
  getFullWidthRegion,
  getRegionViewport,
  getViewportRegion,
  MAX_ZOOM,
  transformViewport,
} from './viewport.js';

const length = fc.integer({min: 300, max: 1400});
const size = fc.record({width: length, height: length});
const fraction = fc.integer({min: 0, max: 1000}).map(value => value / 1000);
const point = fc.record({x: fraction, y: fraction});
const zoomFactor = fc.integer({min: 11, max: 80}).map(value => value / 10);
const anyLayout = fc
  .record({
    pageSize: size,
    viewSize: size,
    rotation: fc.constantFrom(0, 90, 180, 270),
    fit: fc.constantFrom('page', 'width'),
    insets: fc.constant({top: 16, right: 76, bottom: 16, left: 16}),
  })
  .map(createLayout);

function approximate(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      expect.closeTo(value, 5),
    ]),
  );
}

function zoomAt(layout, pagePoint, factor) {
  const fit = getRegionViewport(layout, null);
  const focus = convertPageToView(layout, fit, pagePoint);
  return transformViewport(layout, fit, {from: focus, to: focus, factor});
}

function createPortraitLayout(rotation = 0, fit = 'page') {
  return createLayout({
    pageSize: {width: 600, height: 800},
    viewSize: {width: 800, height: 600},
    rotation,
    fit,
  });
}

test('fit-to-page centres the whole page', () => {
  expect(getRegionViewport(createPortraitLayout(), null)).toEqual({
    scale: 0.75,
    x: 175,
    y: 0,
  });
});

test('fit-to-page is stored as null', () => {
  const layout = createPortraitLayout();
  expect(getViewportRegion(layout, getRegionViewport(layout, null))).toBeNull();
});

test('fit-to-width starts at the top of the page', () => {
  expect(getRegionViewport(createPortraitLayout(0, 'width'), null)).toEqual(
    approximate({scale: 800 / 600, x: 0, y: 0}),
  );
});

test('fit-to-width keeps the whole page where it would enlarge it only a little', () => {
  const layout = createLayout({
    pageSize: {width: 600, height: 800},
    viewSize: {width: 660, height: 800},
    fit: 'width',
  });
  expect(getRegionViewport(layout, null)).toEqual({scale: 1, x: 30, y: 0});
});

test('a scroll at fit-to-width is stored as a region', () => {
  const viewport = {scale: 800 / 600, x: 0, y: -400};
  expect(getViewportRegion(createPortraitLayout(0, 'width'), viewport)).toEqual(
    approximate({x: 0, y: 0.375, width: 1, height: 0.5625}),
  );
});

test('the full-width region is the top of the page', () => {
  expect(getFullWidthRegion(createPortraitLayout())).toEqual(
    approximate({x: 0, y: 0, width: 1, height: 0.5625}),
  );
});

test('a quarter turn clockwise puts the top-left corner at the top right', () => {
  const layout = createPortraitLayout(90);
  const viewport = getRegionViewport(layout, null);
  expect(convertPageToView(layout, viewport, {x: 0, y: 0})).toEqual({
    x: 800,
    y: 0,
  });
});

test('a page point survives conversion to the view and back', () => {
  fc.assert(
    fc.property(anyLayout, point, zoomFactor, (layout, pagePoint, factor) => {
      const viewport = zoomAt(layout, pagePoint, factor);
      const viewPoint = convertPageToView(layout, viewport, pagePoint);
      expect(convertViewToPage(layout, viewport, viewPoint)).toEqual(
        approximate(pagePoint),
      );
    }),
  );
});

test('a stored region restores the same viewport', () => {
  fc.assert(
    fc.property(anyLayout, point, zoomFactor, (layout, pagePoint, factor) => {
      const viewport = zoomAt(layout, pagePoint, factor);
      const region = getViewportRegion(layout, viewport);
      expect(getRegionViewport(layout, region)).toEqual(approximate(viewport));
    }),
  );
});

test('zoom keeps the point under the fingers', () => {
  const layout = createPortraitLayout();
  const pagePoint = {x: 0.4, y: 0.3};
  const focus = convertPageToView(
    layout,
    getRegionViewport(layout, null),
    pagePoint,
  );
  expect(
    convertViewToPage(layout, zoomAt(layout, pagePoint, 4), focus),
  ).toEqual(approximate(pagePoint));
});

test.each([
  [0.1, 1],
  [100, MAX_ZOOM],
])('a zoom by %d is limited to %d', (factor, expectedZoom) => {
  const layout = createPortraitLayout();
  expect(zoomAt(layout, {x: 0.5, y: 0.5}, factor).scale).toBe(
    layout.fitScale * expectedZoom,
  );
});

test("a pan stops at the page's edges", () => {
  const viewport = transformViewport(
    createPortraitLayout(),
    {scale: 2, x: -100, y: -100},
    {from: {x: 0, y: 0}, to: {x: 5000, y: -5000}, factor: 1},
  );
  expect(viewport).toEqual({scale: 2, x: 0, y: -1000});
});
