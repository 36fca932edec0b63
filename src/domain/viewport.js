/**
 * Maps between a page and the view that shows it. Every function is a worklet.
 *
 * A point or region of a page is in fractions of the page before the user's rotation, so it means
 * the same on every screen. A null region is the fitted page: all of it, or its top at fit-to-width.
 *
 * @typedef {{scale: number, x: number, y: number}} Viewport View points per PDF point, and the
 *   position in the view of the rotated page's top-left corner.
 */

import {clamp} from './clamp.js';

export const MAX_ZOOM = 8;
export const WHOLE_PAGE = Object.freeze({x: 0, y: 0, width: 1, height: 1});

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const FIT_TOLERANCE = 1.01;
/** A smaller enlargement is not worth hiding the bottom of the page. */
const MIN_WIDTH_FIT_GAIN = 1.3;

/**
 * Describes one page in one view. `rotation` is clockwise degrees. The page is fitted to `frame`,
 * the view without its `insets`. `fit` is 'page' or 'width'; 'width' applies only if `canFitWidth`.
 */
export function createLayout({
  pageSize,
  viewSize,
  rotation = 0,
  insets,
  maxZoom,
  fit,
}) {
  'worklet';
  const {top, right, bottom, left} = insets ?? NO_INSETS;
  const frame = {
    x: left,
    y: top,
    width: Math.max(1, viewSize.width - left - right),
    height: Math.max(1, viewSize.height - top - bottom),
  };
  const rotatedSize =
    rotation % 180 === 0
      ? pageSize
      : {width: pageSize.height, height: pageSize.width};
  const widthScale = frame.width / rotatedSize.width;
  const pageScale = Math.min(widthScale, frame.height / rotatedSize.height);
  const canFitWidth = widthScale >= pageScale * MIN_WIDTH_FIT_GAIN;
  const isWidthFit = canFitWidth && fit === 'width';
  return {
    pageSize,
    viewSize,
    rotation,
    frame,
    rotatedSize,
    canFitWidth,
    isWidthFit,
    fitScale: isWidthFit ? widthScale : pageScale,
    maxZoom: maxZoom ?? MAX_ZOOM,
  };
}

function rotatePoint({x, y}, rotation) {
  'worklet';
  switch (rotation % 360) {
    case 90:
      return {x: 1 - y, y: x};
    case 180:
      return {x: 1 - x, y: 1 - y};
    case 270:
      return {x: y, y: 1 - x};
    default:
      return {x, y};
  }
}

export function getRectBetween(first, second) {
  'worklet';
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

function getFarCorner(rect) {
  'worklet';
  return {x: rect.x + rect.width, y: rect.y + rect.height};
}

export function convertPageToView(layout, viewport, point) {
  'worklet';
  const {x, y} = rotatePoint(point, layout.rotation);
  return {
    x: viewport.x + x * layout.rotatedSize.width * viewport.scale,
    y: viewport.y + y * layout.rotatedSize.height * viewport.scale,
  };
}

/** The result is outside 0 to 1 for a `point` beside the page. */
export function convertViewToPage(layout, viewport, point) {
  'worklet';
  return rotatePoint(
    {
      x: (point.x - viewport.x) / (layout.rotatedSize.width * viewport.scale),
      y: (point.y - viewport.y) / (layout.rotatedSize.height * viewport.scale),
    },
    360 - layout.rotation,
  );
}

/** Returns the rectangle of the view that `region` of the page occupies. */
export function convertRegionToView(layout, viewport, region) {
  'worklet';
  return getRectBetween(
    convertPageToView(layout, viewport, region),
    convertPageToView(layout, viewport, getFarCorner(region)),
  );
}

/** Returns the part of the page inside `rect` of the view. */
export function convertViewToRegion(layout, viewport, rect) {
  'worklet';
  const [first, second] = [rect, getFarCorner(rect)].map(corner => {
    const {x, y} = convertViewToPage(layout, viewport, corner);
    return {x: clamp(x, 0, 1), y: clamp(y, 0, 1)};
  });
  return getRectBetween(first, second);
}

function clampScale({fitScale, maxZoom}, scale) {
  'worklet';
  return clamp(scale, fitScale, fitScale * maxZoom);
}

function clampOffset(offset, pageLength, frameOffset, frameLength) {
  'worklet';
  const slack = frameLength - pageLength;
  return slack >= 0
    ? frameOffset + slack / 2
    : clamp(offset, frameOffset + slack, frameOffset);
}

/** Centres an axis that is shorter than the frame, and leaves no gap on one that is longer. */
function clampPosition({frame, rotatedSize}, {scale, x, y}) {
  'worklet';
  return {
    scale,
    x: clampOffset(x, rotatedSize.width * scale, frame.x, frame.width),
    y: clampOffset(y, rotatedSize.height * scale, frame.y, frame.height),
  };
}

/** Returns the largest viewport, up to the layout's `maxZoom`, that shows all of `region`. */
export function getRegionViewport(layout, region) {
  'worklet';
  const {frame} = layout;
  if (!region) {
    return clampPosition(layout, {
      scale: layout.fitScale,
      x: frame.x,
      y: frame.y,
    });
  }
  const rect = convertRegionToView(layout, {scale: 1, x: 0, y: 0}, region);
  const scale = clampScale(
    layout,
    Math.min(frame.width / rect.width, frame.height / rect.height),
  );
  return clampPosition(layout, {
    scale,
    x: frame.x + frame.width / 2 - (rect.x + rect.width / 2) * scale,
    y: frame.y + frame.height / 2 - (rect.y + rect.height / 2) * scale,
  });
}

export function isZoomed(layout, viewport) {
  'worklet';
  return viewport.scale >= layout.fitScale * FIT_TOLERANCE;
}

/** The inverse of `getRegionViewport`: the part of the page in the frame, or null if it is as fitted. */
export function getViewportRegion(layout, viewport) {
  'worklet';
  const isScrolled = layout.isWidthFit && viewport.y < layout.frame.y - 1;
  return isScrolled || isZoomed(layout, viewport)
    ? convertViewToRegion(layout, viewport, layout.frame)
    : null;
}

/** Returns the top part of the page that fills the frame at the page's full width. */
export function getFullWidthRegion(layout) {
  'worklet';
  const {frame, rotatedSize} = layout;
  const scale = frame.width / rotatedSize.width;
  return convertViewToRegion(layout, {scale, x: frame.x, y: frame.y}, frame);
}

/** Returns the part of the page that is anywhere in the view, its insets included. */
export function getVisibleRegion(layout, viewport) {
  'worklet';
  const {width, height} = layout.viewSize;
  return convertViewToRegion(layout, viewport, {x: 0, y: 0, width, height});
}

/** Zooms by `factor` about the view point `from`, and moves that point of the page to `to`. */
export function transformViewport(layout, viewport, {from, to, factor}) {
  'worklet';
  const scale = clampScale(layout, viewport.scale * factor);
  const appliedFactor = scale / viewport.scale;
  return clampPosition(layout, {
    scale,
    x: to.x - (from.x - viewport.x) * appliedFactor,
    y: to.y - (from.y - viewport.y) * appliedFactor,
  });
}

export function canPanHorizontally({frame, rotatedSize}, viewport) {
  'worklet';
  return rotatedSize.width * viewport.scale > frame.width * FIT_TOLERANCE;
}
