import {clamp} from '../clamp.js';
import {getBoundingRect} from '../pageText.js';

/** Converts a stored `[x, y]` in page fractions to `{x, y}` in PDF points. */
export function scalePoint([x, y], pageSize) {
  return {x: x * pageSize.width, y: y * pageSize.height};
}

export function scaleRect({x, y, width, height}, pageSize) {
  return {
    ...scalePoint([x, y], pageSize),
    width: width * pageSize.width,
    height: height * pageSize.height,
  };
}

export function padRect({x, y, width, height}, padding) {
  return {
    x: x - padding,
    y: y - padding,
    width: width + 2 * padding,
    height: height + 2 * padding,
  };
}

/** Returns how far `point` is outside `rect` along each axis. */
export function getRectOffset(point, rect) {
  return {
    x: Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width),
    y: Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height),
  };
}

export function getRectDistance(point, rect) {
  const {x, y} = getRectOffset(point, rect);
  return Math.hypot(x, y);
}

export function getSegmentDistance(point, from, to) {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const projection =
    ((point.x - from.x) * deltaX + (point.y - from.y) * deltaY) /
    (deltaX ** 2 + deltaY ** 2 || 1);
  const ratio = clamp(projection, 0, 1);
  return Math.hypot(
    point.x - from.x - deltaX * ratio,
    point.y - from.y - deltaY * ratio,
  );
}

const boundsByPath = new WeakMap();

/** Returns the rectangle around a marking's `path`, in PDF points. */
function getPathBounds(path, pageSize) {
  if (!boundsByPath.has(path)) {
    const rects =
      path.rects ?? path.points.map(([x, y]) => ({x, y, width: 0, height: 0}));
    boundsByPath.set(path, getBoundingRect(rects));
  }
  return padRect(
    scaleRect(boundsByPath.get(path), pageSize),
    getPathRadius(path, pageSize),
  );
}

function getPathRadius(path, pageSize) {
  return ((path.width ?? 0) * pageSize.width) / 2;
}

function isPathNear(path, point, radius, pageSize) {
  if (getRectDistance(point, getPathBounds(path, pageSize)) > radius) {
    return false;
  }
  if (path.rects) {
    return path.rects.some(
      rect => getRectDistance(point, scaleRect(rect, pageSize)) <= radius,
    );
  }
  const maxDistance = radius + getPathRadius(path, pageSize);
  return path.points.some((current, index) => {
    const next = path.points[index + 1] ?? current;
    return (
      getSegmentDistance(
        point,
        scalePoint(current, pageSize),
        scalePoint(next, pageSize),
      ) <= maxDistance
    );
  });
}

/**
 * Returns the `markups` within `radius` PDF points of the line between the page positions `from`
 * and `to`, so that a fast eraser skips nothing.
 */
export function findMarkupsNear(markups, {from, to = from, radius, pageSize}) {
  const [start, end] = [from, to].map(({x, y}) => scalePoint([x, y], pageSize));
  const stepCount =
    Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / radius) || 1;
  const samples = Array.from({length: stepCount + 1}, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
  return markups.filter(({path}) =>
    samples.some(point => isPathNear(path, point, radius, pageSize)),
  );
}

function doRectsOverlap(first, second) {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/**
 * Returns one rectangle, in PDF points, around each cluster of `markups` that are within `gap` of
 * each other, such as the strokes of a handwritten word.
 */
export function getClusterBounds(markups, gap, pageSize) {
  return markups.reduce((clusters, {path}) => {
    const bounds = getPathBounds(path, pageSize);
    const paddedBounds = padRect(bounds, gap);
    const isNear = cluster => doRectsOverlap(cluster, paddedBounds);
    return [
      ...clusters.filter(cluster => !isNear(cluster)),
      getBoundingRect([bounds, ...clusters.filter(isNear)]),
    ];
  }, []);
}

/** Returns the region that holds all of `markups` with `padding` PDF points around them. */
export function getMarkedRegion(markups, padding, pageSize) {
  const {x, y, width, height} = padRect(
    getBoundingRect(markups.map(({path}) => getPathBounds(path, pageSize))),
    padding,
  );
  return {
    x: x / pageSize.width,
    y: y / pageSize.height,
    width: width / pageSize.width,
    height: height / pageSize.height,
  };
}
