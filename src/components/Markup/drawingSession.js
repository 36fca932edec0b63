const HOLD_DURATION_MS = 550;

/** In view points. A hand that holds still trembles by less than this. */
const HOLD_TOLERANCE = 3;

/**
 * Feeds one gesture to `builder`, and straightens the stroke when the pointer rests.
 *
 * @param {object} options
 * @param {import('domain/markup/strokeBuilder').Builder} options.builder
 * @param {{width: number, height: number}} options.pageViewSize The page's size in view points.
 */
export function startDrawingSession(
  firstPoint,
  {builder, pageViewSize, onPreview, onFinish, onCancel},
) {
  let restPoint = firstPoint;
  let holdTimer = null;

  function restartHoldTimer(point) {
    const distance = Math.hypot(
      (point.x - restPoint.x) * pageViewSize.width,
      (point.y - restPoint.y) * pageViewSize.height,
    );
    if (distance > HOLD_TOLERANCE) {
      restPoint = point;
      clearTimeout(holdTimer);
      holdTimer = setTimeout(() => {
        if (builder.straighten()) {
          onPreview(builder.getPreview());
        }
      }, HOLD_DURATION_MS);
    }
  }

  function addPoint(point) {
    builder.addPoint(point);
    onPreview(builder.getPreview());
  }

  // A finger that has not moved may be the start of a pinch, so it shows nothing yet.
  if (firstPoint.isStylus) {
    addPoint(firstPoint);
  } else {
    builder.addPoint(firstPoint);
  }

  return {
    move(point) {
      addPoint(point);
      restartHoldTimer(point);
    },
    end(point) {
      clearTimeout(holdTimer);
      addPoint(point);
      onFinish(builder.getPaths());
    },
    cancel() {
      clearTimeout(holdTimer);
      onCancel();
    },
  };
}
