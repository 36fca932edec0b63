import {useCallback, useRef} from 'react';
import {getDistance} from 'domain/pointerArbiter';
import {
  convertViewToPage,
  getViewportRegion,
  transformViewport,
} from 'domain/viewport';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_SLOP = 40;
const DOUBLE_TAP_ZOOM = 2.5;

/** Offers a tap to the page's listeners at once. A second tap zooms in on it, or back out. */
export function useTapHandler({layout, viewport, tapListeners, zoomToRegion}) {
  const previousTap = useRef(null);
  return useCallback(
    tap => {
      const firstTap = previousTap.current;
      const current = viewport.get();
      previousTap.current = null;
      if (
        firstTap &&
        tap.time - firstTap.time < DOUBLE_TAP_INTERVAL_MS &&
        getDistance(tap, firstTap) < DOUBLE_TAP_SLOP
      ) {
        const zoom = {from: tap, to: tap, factor: DOUBLE_TAP_ZOOM};
        const zoomed = transformViewport(layout, current, zoom);
        const isZoomed = getViewportRegion(layout, current) !== null;
        zoomToRegion(isZoomed ? null : getViewportRegion(layout, zoomed));
        return;
      }
      const point = convertViewToPage(layout, current, tap);
      if (![...tapListeners].some(listener => listener(point))) {
        previousTap.current = tap;
      }
    },
    [layout, viewport, tapListeners, zoomToRegion],
  );
}
