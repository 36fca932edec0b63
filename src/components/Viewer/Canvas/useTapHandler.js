import {useCallback, useRef} from 'react';
import {getDistance} from 'domain/pointerArbiter';
import {
  convertViewToPage,
  getViewportRegion,
  isZoomed,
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
        const factor = isZoomed(layout, current)
          ? layout.fitScale / current.scale
          : DOUBLE_TAP_ZOOM;
        const zoom = {from: tap, to: tap, factor};
        zoomToRegion(
          getViewportRegion(layout, transformViewport(layout, current, zoom)),
        );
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
