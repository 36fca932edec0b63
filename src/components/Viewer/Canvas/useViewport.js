import {useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {makeMutable, withTiming} from 'react-native-reanimated';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {getRegionViewport} from 'domain/viewport';
import {selectRegion} from 'store/viewer/selectors';
import {regionChanged} from 'store/viewer/slice';
import {MOTION_DURATION_MS} from 'theme/metrics';

/**
 * Keeps a shared-value viewport in step with the store's region. Each layout has its own shared
 * value, so that no frame shows one page at another's position. `commitRegion` stores the result of
 * a gesture, and any other change of the region is animated.
 */
export function useViewport(layout) {
  const store = useStore();
  const dispatch = useDispatch();
  const region = useSelector(selectRegion);
  const shown = useRef({});

  const viewport = useMemo(
    () =>
      makeMutable(
        layout && getRegionViewport(layout, selectRegion(store.getState())),
      ),
    [layout, store],
  );

  useLayoutEffect(() => {
    const previous = shown.current;
    shown.current = {layout, region};
    if (layout && layout === previous.layout && region !== previous.region) {
      viewport.set(
        withTiming(getRegionViewport(layout, region), {
          duration: MOTION_DURATION_MS,
        }),
      );
    }
  }, [layout, region, viewport]);

  const commitRegion = useCallback(
    gestureRegion => {
      // A gesture's result arrives from the UI thread, possibly after the page has changed.
      if (shown.current.layout === layout) {
        shown.current.region = gestureRegion;
        dispatch(regionChanged(gestureRegion));
      }
    },
    [dispatch, layout],
  );

  return {viewport, region, commitRegion};
}
