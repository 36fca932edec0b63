import {useLayoutEffect, useRef} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from 'theme/metrics';

/** Returns the shared value of the page in view, which is fractional during a swipe. */
export function usePager(page) {
  const position = useSharedValue(page);
  const previousPage = useRef(page);

  useLayoutEffect(() => {
    const isCompletingSwipe =
      Math.abs(page - previousPage.current) === 1 &&
      Math.abs(page - position.get()) < 1;
    previousPage.current = page;
    position.set(
      isCompletingSwipe
        ? withTiming(page, {duration: MOTION_DURATION_MS})
        : page,
    );
  }, [page, position]);

  return position;
}
