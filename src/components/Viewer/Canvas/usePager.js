import {useLayoutEffect, useMemo} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from 'theme/metrics';

/**
 * Returns two shared values: `position`, the page in view, which is fractional during a swipe, and
 * `openPage`, where it comes to rest. A gesture that outlasts a page change therefore cannot return
 * to the earlier page.
 */
export function usePager(page) {
  const position = useSharedValue(page);
  const openPage = useSharedValue(page);

  useLayoutEffect(() => {
    const isCompletingSwipe = Math.abs(page - position.get()) < 1;
    openPage.set(page);
    position.set(
      isCompletingSwipe
        ? withTiming(page, {duration: MOTION_DURATION_MS})
        : page,
    );
  }, [page, position, openPage]);

  return useMemo(() => ({position, openPage}), [position, openPage]);
}
