import {useEffect, useMemo} from 'react';
import {
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useDisplayChannel} from 'components/Display/DisplayChannel';
import {LaserPointer} from 'components/Display/LaserPointer';
import {useTool, useViewer} from 'components/Viewer/useViewer';
import {selectActiveTool} from 'store/viewer/selectors';

const TRAIL_DURATION_MS = 400;

function ActivePointer({pageKey}) {
  const {layout, viewport} = useViewer();
  const {followedPageKey, pointer: displayPointer} = useDisplayChannel();
  const pointer = useSharedValue(null);

  const handlers = useMemo(() => {
    const movePointer = ({x, y}) => {
      'worklet';
      const head = {x, y, time: performance.now()};
      pointer.set({
        pageKey,
        head,
        trail: [...(pointer.value?.trail ?? []), head],
      });
    };
    const liftPointer = () => {
      'worklet';
      pointer.set(pointer.value && {...pointer.value, head: null});
    };
    return {
      onStart: point => {
        'worklet';
        pointer.set(null);
        movePointer(point);
      },
      onMove: movePointer,
      onEnd: liftPointer,
      onCancel: liftPointer,
    };
  }, [pageKey, pointer]);
  useTool('pointer', handlers);

  useFrameCallback(() => {
    const expiry = performance.now() - TRAIL_DURATION_MS;
    const current = pointer.value;
    if (current?.trail[0]?.time < expiry) {
      pointer.set({
        ...current,
        trail: current.trail.filter(point => point.time >= expiry),
      });
    }
  });

  useAnimatedReaction(
    () => pointer.value,
    current => {
      if (followedPageKey.value === pageKey) {
        displayPointer.set(current);
      }
    },
  );
  useEffect(() => () => displayPointer.set(null), [displayPointer]);

  return (
    <LaserPointer
      layout={layout}
      pageKey={pageKey}
      pointer={pointer}
      viewport={viewport}
    />
  );
}

/** The laser pointer. Its frame callback runs only while it is the active tool. */
export function PointerTool({pageKey}) {
  return (
    useSelector(selectActiveTool) === 'pointer' && (
      <ActivePointer pageKey={pageKey} />
    )
  );
}
