import {getRegionViewport, getVisibleRegion, WHOLE_PAGE} from './viewport.js';

/**
 * @typedef {{path: string, page: number}} PageSource
 * @typedef {PageSource & {region: object, longEdge: number}} ImageRequest `longEdge` is in pixels.
 */

const MAX_PIXEL_COUNT = 16e6;

/** Whole-page images grow in steps, so that a small change of the view reuses the same image. */
const LONG_EDGE_STEP = 256;

/** `directory` is the workspace's. */
export function getPageSource(directory, exhibit, page) {
  return {path: `${directory}/${exhibit.filePath}`, page};
}

export function getSourceKey({path, page}) {
  return `${path}#${page}`;
}

export function getRequestKey(request) {
  const {x, y, width, height} = request.region;
  const regionKey = [x, y, width, height].map(value => value.toFixed(6));
  return `${getSourceKey(request)}@${request.longEdge}:${regionKey}`;
}

function getRegionSize(pageSize, region) {
  return {
    width: pageSize.width * region.width,
    height: pageSize.height * region.height,
  };
}

/** Returns the pixel size of the image for `request`, reduced to 16 megapixels if necessary. */
export function getImageSize(pageSize, {region, longEdge}) {
  const {width, height} = getRegionSize(pageSize, region);
  const scale = Math.min(
    longEdge / Math.max(width, height),
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  const toPixels = length => Math.max(1, Math.floor(length * scale + 1e-6));
  return {width: toPixels(width), height: toPixels(height)};
}

export function createWholePageRequest({path, page}, longEdge) {
  return {path, page, region: WHOLE_PAGE, longEdge: Math.ceil(longEdge)};
}

/**
 * Returns the images that show `region` in `layout`: `whole`, and `sharp` for the visible part,
 * which is null where `whole` has enough pixels.
 */
export function getImageRequests({source, layout, region, pixelRatio}) {
  const {pageSize, fitScale} = layout;
  const fitLongEdge =
    Math.max(pageSize.width, pageSize.height) * fitScale * pixelRatio;
  const whole = createWholePageRequest(
    source,
    Math.ceil(fitLongEdge / LONG_EDGE_STEP) * LONG_EDGE_STEP,
  );
  const viewport = getRegionViewport(layout, region);
  const getLongEdge = ({width, height}) =>
    Math.round(Math.max(width, height) * viewport.scale * pixelRatio);
  if (getLongEdge(pageSize) <= whole.longEdge) {
    return {whole, sharp: null};
  }
  const visibleRegion = getVisibleRegion(layout, viewport);
  const longEdge = getLongEdge(getRegionSize(pageSize, visibleRegion));
  return {whole, sharp: {...whole, region: visibleRegion, longEdge}};
}
