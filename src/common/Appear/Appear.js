import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {MOTION_DURATION_MS} from 'theme/metrics';

/** Fades and slides in from `offsetY` on mount. `withTiming` honours Reduce Motion. */
export function Appear({offsetY = 0, style, ...viewProps}) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, {duration: MOTION_DURATION_MS}));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{translateY: offsetY * (1 - progress.value)}],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
