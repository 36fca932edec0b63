import {View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {convertPageToView} from 'domain/viewport';
import styles, {LASER_COLOR} from './styles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DOT_SIZE_FRACTION = 0.03;

/** Translucent lines over the newest part of the trail, which add up to a fade towards its end. */
const TRAIL_FRACTIONS = [1, 0.66, 0.33];

function TrailLine({layout, viewport, pointer, pageKey, fraction, width}) {
  const animatedProps = useAnimatedProps(() => {
    const trail = pointer.value?.pageKey === pageKey ? pointer.value.trail : [];
    const coordinates = trail
      .slice(Math.floor(trail.length * (1 - fraction)))
      .map(point => convertPageToView(layout, viewport.value, point))
      .map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`);
    return {d: coordinates.length > 1 ? `M${coordinates.join('L')}` : 'M0 0'};
  });
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="none"
      stroke={LASER_COLOR}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeOpacity={0.2}
      strokeWidth={width}
    />
  );
}

/**
 * Draws the shared value `pointer`, which is null or `{pageKey, head, trail}` in page fractions,
 * if it belongs to the page `pageKey`. It uses no context.
 */
export function LaserPointer(props) {
  const {layout, viewport, pointer, pageKey} = props;
  const {width, height} = layout.viewSize;
  const dotSize = Math.min(width, height) * DOT_SIZE_FRACTION;

  const dotStyle = useAnimatedStyle(() => {
    const head = pointer.value?.pageKey === pageKey ? pointer.value.head : null;
    const {x, y} = head
      ? convertPageToView(layout, viewport.value, head)
      : {x: 0, y: 0};
    return {
      opacity: head ? 1 : 0,
      transform: [{translateX: x - dotSize / 2}, {translateY: y - dotSize / 2}],
    };
  });

  return (
    <View style={styles.layer}>
      <Svg height={height} width={width}>
        {TRAIL_FRACTIONS.map(fraction => (
          <TrailLine
            fraction={fraction}
            key={fraction}
            width={dotSize * (1 - fraction * 0.6)}
            {...props}
          />
        ))}
      </Svg>
      <Animated.View
        style={[styles.laserDot, {width: dotSize, height: dotSize}, dotStyle]}
      />
    </View>
  );
}
