import {getStroke} from 'perfect-freehand';

/**
 * @typedef {object} Shape The geometry that the tablet, the display and a shared PDF all draw.
 * @property {string} d SVG path data in PDF points.
 * @property {number} lineWidth The path is stroked at this width, or filled if it is 0.
 */

export const HIGHLIGHT_OPACITY = 0.6;

/** perfect-freehand has fixed tolerances, which suit a stroke that is this many units wide. */
const OUTLINE_SIZE = 12;

const OUTLINE_OPTIONS = {
  size: OUTLINE_SIZE,
  thinning: 0.65,
  smoothing: 0.3,
  streamline: 0,
  simulatePressure: false,
  last: true,
};

function formatPoint(x, y) {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Joins `points` with quadratic curves through the midpoints between them. */
function formatCurve(points, scaleX, scaleY) {
  const [firstX, firstY] = points[0];
  let d = `M${formatPoint(firstX * scaleX, firstY * scaleY)}`;
  for (let index = 1; index < points.length - 1; index += 1) {
    const x = points[index][0] * scaleX;
    const y = points[index][1] * scaleY;
    const midX = (x + points[index + 1][0] * scaleX) / 2;
    const midY = (y + points[index + 1][1] * scaleY) / 2;
    d += `Q${formatPoint(x, y)} ${formatPoint(midX, midY)}`;
  }
  const [lastX, lastY] = points.at(-1);
  return `${d}L${formatPoint(lastX * scaleX, lastY * scaleY)}`;
}

function getInkShape({width, points}, pageSize) {
  const unitLength = (width * pageSize.width) / OUTLINE_SIZE;
  const outline = getStroke(
    points.map(([x, y, pressure]) => [
      (x * pageSize.width) / unitLength,
      (y * pageSize.height) / unitLength,
      pressure,
    ]),
    OUTLINE_OPTIONS,
  );
  return {d: `${formatCurve(outline, unitLength, unitLength)}Z`, lineWidth: 0};
}

function getRectsShape({rects}, {width, height}) {
  const outlines = rects.map(rect => {
    const [left, right] = [rect.x * width, (rect.x + rect.width) * width];
    const [top, bottom] = [rect.y * height, (rect.y + rect.height) * height];
    const corners = [
      formatPoint(left, top),
      formatPoint(right, top),
      formatPoint(right, bottom),
      formatPoint(left, bottom),
    ];
    return `M${corners.join('L')}Z`;
  });
  return {d: outlines.join(''), lineWidth: 0};
}

/** @returns {Shape} One path, so a translucent marking does not darken where it crosses itself. */
export function getMarkupShape({kind, path}, pageSize) {
  if (path.rects) {
    return getRectsShape(path, pageSize);
  }
  if (kind === 'ink') {
    return getInkShape(path, pageSize);
  }
  return {
    d: formatCurve(path.points, pageSize.width, pageSize.height),
    lineWidth: path.width * pageSize.width,
  };
}
