import {useMemo} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useDisplayChannel} from 'components/Display/DisplayChannel';
import {useViewer} from 'components/Viewer/useViewer';
import {createDisplayLayout, getDisplayRegion} from 'domain/presentation';
import {
  convertRegionToView,
  getRegionViewport,
  getViewportRegion,
  getVisibleRegion,
} from 'domain/viewport';
import {selectDisplay} from 'store/display/slice';
import {
  selectCallOutRegion,
  selectPresentationMode,
} from 'store/presentation/selectors';
import {selectRegion} from 'store/viewer/selectors';
import styles, {REHEARSAL_SIZE, SHADE_WIDTH} from './styles';

function isSameViewport(first, second) {
  'worklet';
  return (
    Math.abs(first.x - second.x) < 0.5 &&
    Math.abs(first.y - second.y) < 0.5 &&
    Math.abs(first.scale / second.scale - 1) < 0.001
  );
}

function selectOutputSize(state) {
  return selectPresentationMode(state) === 'display'
    ? selectDisplay(state)
    : REHEARSAL_SIZE;
}

/** Sends the Viewer's pinches and pans to the display, and outlines what the display shows. */
export function DisplayOutline({pageKey}) {
  const {layout, viewport, pageSize, rotation} = useViewer();
  const {followedPageKey, gestureView} = useDisplayChannel();
  const region = useSelector(selectRegion);
  const callOutRegion = useSelector(selectCallOutRegion);
  const viewSize = useSelector(selectOutputSize) ?? REHEARSAL_SIZE;
  const displayLayout = useMemo(
    () => createDisplayLayout({pageSize, viewSize, rotation}),
    [pageSize, viewSize, rotation],
  );
  // A stop that releases Hold animates the Viewer from a private zoom, which must not be sent.
  const hasSettled = useSharedValue(false);

  useAnimatedReaction(
    () => viewport.value,
    currentViewport => {
      const isAtRest = isSameViewport(
        currentViewport,
        getRegionViewport(layout, region),
      );
      if (isAtRest) {
        hasSettled.set(true);
        gestureView.set(null);
      } else if (hasSettled.value && followedPageKey.value === pageKey) {
        gestureView.set({
          pageKey,
          region: getViewportRegion(layout, currentViewport),
        });
      }
    },
  );

  const shadeStyle = useAnimatedStyle(() => {
    const displayRegion = getDisplayRegion(
      displayLayout,
      gestureView.value ?? {region, callOutRegion},
    );
    const shownRegion = getVisibleRegion(
      displayLayout,
      getRegionViewport(displayLayout, displayRegion),
    );
    const {x, y, width, height} = convertRegionToView(
      layout,
      viewport.value,
      shownRegion,
    );
    return {
      left: x - SHADE_WIDTH,
      top: y - SHADE_WIDTH,
      width: width + 2 * SHADE_WIDTH,
      height: height + 2 * SHADE_WIDTH,
    };
  });

  return (
    <Animated.View style={[styles.shade, shadeStyle]}>
      <View style={styles.outline} testID="display-outline" />
    </Animated.View>
  );
}
