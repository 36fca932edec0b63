import {Easing, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  canPanHorizontally,
  getViewportRegion,
  transformViewport,
} from 'domain/viewport';
import {MOTION_DURATION_MS} from 'theme/metrics';

const SWIPE_DISTANCE_FRACTION = 0.25;
const MIN_SWIPE_DISTANCE = 40;
const END_RESISTANCE = 0.25;
/** A flick continues for the distance that its velocity covers in this time. */
const MOMENTUM_MS = 140;
const GLIDE_DURATION_MS = 400;
const ORIGIN = {x: 0, y: 0};

function hasPage({pager, pageCount}, step) {
  'worklet';
  const page = pager.openPage.get() + step;
  return page >= 1 && page <= pageCount;
}

/**
 * Applies a `transform` command. A page that cannot pan sideways follows a sideways drag towards its
 * neighbour. `drag` is the gesture's own state, changed in place.
 */
export function updateNavigation(scene, drag, command) {
  'worklet';
  const {layout, viewport, pager} = scene;
  const page = pager.openPage.get();
  const deltaX = command.to.x - command.from.x;
  const deltaY = command.to.y - command.from.y;
  if (drag.isSwipe === null) {
    drag.isSwipe =
      Math.abs(deltaX) > Math.abs(deltaY) &&
      !canPanHorizontally(layout, viewport.get());
  }
  if (drag.isSwipe && command.canSwipe) {
    drag.distance += deltaX;
    const resistance = hasPage(scene, -Math.sign(drag.distance))
      ? 1
      : END_RESISTANCE;
    pager.position.set(
      page - (resistance * drag.distance) / layout.viewSize.width,
    );
    return;
  }
  drag.isSwipe = false;
  pager.position.set(page);
  viewport.set(transformViewport(layout, viewport.get(), command));
}

function endSwipe(scene, distance, {velocity, canSwipe}) {
  'worklet';
  const step = -Math.sign(distance);
  const projectedDistance = -step * (distance + velocity.x * MOMENTUM_MS);
  if (
    canSwipe &&
    hasPage(scene, step) &&
    Math.abs(distance) > MIN_SWIPE_DISTANCE &&
    projectedDistance > scene.layout.viewSize.width * SWIPE_DISTANCE_FRACTION
  ) {
    scheduleOnRN(scene.onPageTurn, step);
  } else {
    scene.pager.position.set(
      withTiming(scene.pager.openPage.get(), {duration: MOTION_DURATION_MS}),
    );
  }
}

function endPan({layout, viewport, onRegionChange}, {velocity}) {
  'worklet';
  const target = transformViewport(layout, viewport.get(), {
    from: ORIGIN,
    to: {x: velocity.x * MOMENTUM_MS, y: velocity.y * MOMENTUM_MS},
    factor: 1,
  });
  viewport.set(
    withTiming(target, {
      duration: GLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    }),
  );
  scheduleOnRN(onRegionChange, getViewportRegion(layout, target));
}

/** Applies a `navigationEnd` command. */
export function endNavigation(scene, drag, command) {
  'worklet';
  if (drag.isSwipe) {
    endSwipe(scene, drag.distance, command);
  } else {
    endPan(scene, command);
  }
  drag.isSwipe = null;
  drag.distance = 0;
}
