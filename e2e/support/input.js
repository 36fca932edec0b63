const DEFAULT_STEP_COUNT = 12;

/** Returns `stepCount + 1` evenly spaced points, with `from` and `to` at the ends. */
export function interpolatePoints(from, to, stepCount = DEFAULT_STEP_COUNT) {
  return Array.from({length: stepCount + 1}, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / stepCount,
    y: from.y + ((to.y - from.y) * index) / stepCount,
  }));
}

/** Returns the viewport position of the point at fractions `x` and `y` of an element. */
export async function getPointIn(locator, x = 0.5, y = 0.5) {
  const box = await locator.boundingBox();
  return {x: box.x + box.width * x, y: box.y + box.height * y};
}

/** Sends trusted stylus events over CDP. A point is `{x, y, pressure?}` in CSS pixels. */
export function createPen(session) {
  const sendEvent = (type, buttons, {x, y, pressure = 0.5}) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      buttons,
      button: 'left',
      clickCount: 1,
      force: buttons ? pressure : 0,
      pointerType: 'pen',
    });
  const pen = {
    down: point => sendEvent('mousePressed', 1, point),
    up: point => sendEvent('mouseReleased', 0, point),
    async move(...points) {
      for (const point of points) {
        await sendEvent('mouseMoved', 1, point);
      }
    },
    async draw(points) {
      await pen.down(points[0]);
      await pen.move(...points.slice(1));
      await pen.up(points.at(-1));
    },
  };
  return pen;
}

/** Sends trusted touch events over CDP. `start` and `move` take one point for each finger. */
export function createTouch(session) {
  const sendEvent = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({id, ...point})),
    });
  const touch = {
    start: (...points) => sendEvent('touchStart', points),
    move: (...points) => sendEvent('touchMove', points),
    end: () => sendEvent('touchEnd', []),
    async tap(point) {
      await Promise.all([touch.start(point), touch.end()]);
    },
    async drag(points, {shouldRelease = true} = {}) {
      await touch.start(points[0]);
      for (const point of points.slice(1)) {
        await touch.move(point);
      }
      if (shouldRelease) {
        await touch.end();
      }
    },
    /** Moves two fingers around `center`, from `fromDistance` to `toDistance` apart. */
    async pinch(center, fromDistance, toDistance, {shouldRelease = true} = {}) {
      const getFingerPath = side =>
        interpolatePoints(
          {x: center.x + (side * fromDistance) / 2, y: center.y},
          {x: center.x + (side * toDistance) / 2, y: center.y},
          20,
        );
      const [leftPath, rightPath] = [getFingerPath(-1), getFingerPath(1)];
      await touch.start(leftPath[0], rightPath[0]);
      for (let index = 1; index < leftPath.length; index += 1) {
        await touch.move(leftPath[index], rightPath[index]);
      }
      if (shouldRelease) {
        await touch.end();
      }
    },
  };
  return touch;
}
