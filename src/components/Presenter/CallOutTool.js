import {useMemo} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useStore} from 'react-redux';
import {usePageTap, useTool, useViewer} from 'components/Viewer/useViewer';
import {
  convertPageToView,
  convertViewToRegion,
  getRectBetween,
} from 'domain/viewport';
import {
  selectCallOutRegion,
  selectIsFollowingViewer,
} from 'store/presentation/selectors';
import {callOutEnded, callOutStarted} from 'store/presentation/slice';
import {regionChanged} from 'store/viewer/slice';
import styles from './styles';

/** A box with a shorter diagonal, in view points, is a tap. */
const MIN_BOX_DIAGONAL = 24;

/** A null `region` is a tap, which returns. Without a display to fill, the box zooms the Viewer. */
function getCallOutAction(state, region) {
  if (!selectIsFollowingViewer(state)) {
    return regionChanged(region);
  }
  return region ? callOutStarted(region) : callOutEnded();
}

export function CallOutTool() {
  const store = useStore();
  const {layout, viewport} = useViewer();
  const corners = useSharedValue(null);

  const handlers = useMemo(() => {
    const applyRegion = region =>
      store.dispatch(getCallOutAction(store.getState(), region));
    return {
      onStart: point => {
        'worklet';
        const start = convertPageToView(layout, viewport.value, point);
        corners.set({start, end: start});
      },
      onMove: point => {
        'worklet';
        corners.set({
          ...corners.value,
          end: convertPageToView(layout, viewport.value, point),
        });
      },
      onEnd: () => {
        'worklet';
        const box = getRectBetween(corners.value.start, corners.value.end);
        const region = convertViewToRegion(layout, viewport.value, box);
        const isBox =
          Math.hypot(box.width, box.height) >= MIN_BOX_DIAGONAL &&
          region.width + region.height > 0;
        corners.set(null);
        scheduleOnRN(applyRegion, isBox ? region : null);
      },
      onCancel: () => {
        'worklet';
        corners.set(null);
      },
    };
  }, [store, layout, viewport, corners]);
  useTool('callOut', handlers);

  usePageTap(() => {
    const isCallOut = selectCallOutRegion(store.getState()) !== null;
    if (isCallOut) {
      store.dispatch(callOutEnded());
    }
    return isCallOut;
  });

  const boxStyle = useAnimatedStyle(() => {
    if (!corners.value) {
      return {opacity: 0};
    }
    const {x, y, width, height} = getRectBetween(
      corners.value.start,
      corners.value.end,
    );
    return {opacity: 1, left: x, top: y, width, height};
  });

  return <Animated.View style={[styles.selection, boxStyle]} />;
}
