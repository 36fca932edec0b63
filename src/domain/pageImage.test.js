import {getImageRequests, getImageSize} from './pageImage.js';
import {createLayout, WHOLE_PAGE} from './viewport.js';

const pageSize = {width: 600, height: 800};

function getRequests(region, viewSize = {width: 800, height: 600}) {
  return getImageRequests({
    source: {path: '/a.pdf', page: 1},
    layout: createLayout({pageSize, viewSize}),
    region,
    pixelRatio: 2,
  });
}

test('a fitted page needs only its whole image', () => {
  expect(getRequests(null).sharp).toBeNull();
});

test("a zoomed page gets an image of the view's own pixel size", () => {
  const {sharp} = getRequests({x: 0.4, y: 0.4, width: 0.2, height: 0.1});
  expect(getImageSize(pageSize, sharp)).toEqual({width: 1600, height: 1200});
});

test('a slightly different view reuses the whole image', () => {
  expect(getRequests(null, {width: 820, height: 560}).whole).toEqual(
    getRequests(null).whole,
  );
});

test('an image is reduced to 16 megapixels in proportion', () => {
  const {width, height} = getImageSize(pageSize, {
    region: WHOLE_PAGE,
    longEdge: 20000,
  });
  expect(width * height).toBeLessThanOrEqual(16e6);
  expect(width / height).toBeCloseTo(0.75, 3);
});
