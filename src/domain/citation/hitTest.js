import {convertPageToView, convertRegionToView} from '../viewport.js';

/** In view points. It makes the target of the smallest link 44 points high and wide. */
const MIN_TARGET_RADIUS = 22;
/** In view points, around a link that is larger than the minimum target. */
const TARGET_MARGIN = 6;

/** Returns how far `position` is outside the span, or Infinity if it is beyond the span's target. */
function measureAxisGap(position, start, length) {
  const gap = Math.abs(position - start - length / 2) - length / 2;
  const reach = Math.max(TARGET_MARGIN, MIN_TARGET_RADIUS - length / 2);
  return gap <= reach ? Math.max(0, gap) : Infinity;
}

/** Returns the link nearest to `pagePoint` among those whose touch target contains it, or null. */
export function findTappedLink(links, pagePoint, {layout, viewport}) {
  const point = convertPageToView(layout, viewport, pagePoint);
  let nearest = {link: null, distance: Infinity};
  for (const link of links) {
    for (const rect of link.rects) {
      const {x, y, width, height} = convertRegionToView(layout, viewport, rect);
      const distance = Math.hypot(
        measureAxisGap(point.x, x, width),
        measureAxisGap(point.y, y, height),
      );
      if (distance < nearest.distance) {
        nearest = {link, distance};
      }
    }
  }
  return nearest.link;
}
