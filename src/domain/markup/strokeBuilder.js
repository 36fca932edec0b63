import {roundFraction} from '../pageFraction.js';
import {MAX_STROKE_POINT_COUNT} from './content.js';
import {getSegmentDistance, scalePoint} from './geometry.js';
import {getMarkupShape} from './shape.js';

/**
 * @typedef {object} Builder Turns the samples of one gesture into markings.
 * @property {(sample: {x: number, y: number, pressure: number}) => void} addPoint
 * @property {() => boolean} straighten Returns whether the stroke became a straight line.
 * @property {() => {headData: string, tailData: string, lineWidth: number}} getPreview
 * @property {() => import('./content.js').MarkupPath[]} getPaths
 */

/** Only this many points are outlined again for each sample, however long the stroke is. */
const SEGMENT_POINT_COUNT = 32;

// Distances in view points, so that they feel the same at every zoom.
const MIN_POINT_DISTANCE = 0.6;
const MAX_JITTER_DISTANCE = 6;
const MIN_LINE_LENGTH = 30;

/** A stroke that strays further than this fraction of its length from a line stays as drawn. */
const MAX_LINE_DEVIATION = 0.12;

function createPoint(x, y, pressure) {
  return [roundFraction(x), roundFraction(y), Math.round(pressure * 100) / 100];
}

function averagePoints(previous, current, next) {
  return createPoint(
    ...current.map(
      (value, index) => (previous[index] + 2 * value + next[index]) / 4,
    ),
  );
}

/** Splits `points` into lists that fit a marking and share their end points. */
function splitPoints(points) {
  const step = MAX_STROKE_POINT_COUNT - 1;
  return Array.from(
    {length: Math.ceil((points.length - 1) / step) || 1},
    (_, index) => points.slice(index * step, (index + 1) * step + 1),
  );
}

/**
 * @param {{kind: 'ink'|'highlight', width: number, pageSize: object, scale: number}} options
 *   `scale` is view points per PDF point.
 * @returns {Builder}
 */
export function createStrokeBuilder({kind, width, pageSize, scale}) {
  const viewSize = {
    width: pageSize.width * scale,
    height: pageSize.height * scale,
  };
  let points = [];
  let headData = '';
  let tailIndex = 0;
  let isStraight = false;

  const getShape = shapePoints =>
    getMarkupShape({kind, path: {width, points: shapePoints}}, pageSize);

  const getViewDistance = (first, second) =>
    Math.hypot(
      (first[0] - second[0]) * viewSize.width,
      (first[1] - second[1]) * viewSize.height,
    );

  // perfect-freehand ignores the pressure of a two-point stroke, so a line has three points.
  function setLine([fromX, fromY], [toX, toY], pressure) {
    points = [0, 0.5, 1].map(ratio =>
      createPoint(
        fromX + (toX - fromX) * ratio,
        fromY + (toY - fromY) * ratio,
        pressure,
      ),
    );
  }

  function appendPoint(point) {
    const lastIndex = points.length - 1;
    const distance =
      lastIndex < 0 ? Infinity : getViewDistance(points[lastIndex], point);
    if (distance < MIN_POINT_DISTANCE) {
      return;
    }
    if (lastIndex > 0 && distance < MAX_JITTER_DISTANCE) {
      points[lastIndex] = averagePoints(
        points[lastIndex - 1],
        points[lastIndex],
        point,
      );
    }
    points.push(point);
    if (points.length - tailIndex > SEGMENT_POINT_COUNT) {
      headData += getShape(points.slice(tailIndex, -1)).d;
      tailIndex = points.length - 3;
    }
  }

  function isNearlyStraight() {
    const [from, to] = [points[0], points.at(-1)].map(point =>
      scalePoint(point, viewSize),
    );
    const length = getViewDistance(points[0], points.at(-1));
    return (
      length >= MIN_LINE_LENGTH &&
      points.every(
        point =>
          getSegmentDistance(scalePoint(point, viewSize), from, to) <=
          length * MAX_LINE_DEVIATION,
      )
    );
  }

  return {
    addPoint({x, y, pressure}) {
      const isOnPage = Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
      if (isStraight) {
        setLine(points[0], createPoint(x, y, pressure), points[0][2]);
      } else if (isOnPage || points.length > 0) {
        appendPoint(createPoint(x, y, pressure));
      }
    },
    straighten() {
      if (isStraight || points.length === 0 || !isNearlyStraight()) {
        return false;
      }
      const totalPressure = points.reduce((sum, point) => sum + point[2], 0);
      setLine(points[0], points.at(-1), totalPressure / points.length);
      headData = '';
      tailIndex = 0;
      isStraight = true;
      return true;
    },
    getPreview() {
      const {d = '', lineWidth = 0} =
        points.length > 0 ? getShape(points.slice(tailIndex)) : {};
      return {headData, tailData: d, lineWidth};
    },
    getPaths: () =>
      points.length > 0
        ? splitPoints(points).map(part => ({width, points: part}))
        : [],
  };
}
