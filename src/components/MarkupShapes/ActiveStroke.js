import Animated, {useAnimatedProps} from 'react-native-reanimated';
import {G, Path} from 'react-native-svg';

import {HIGHLIGHT_OPACITY} from 'domain/markup/shape';
import {colors} from 'theme/colors';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const EMPTY_SEGMENT = {d: 'M0 0', lineWidth: 0, color: colors.transparent};

function Segment({segment, pageKey, kind}) {
  // Animated props skip the conversion that `fill` and `stroke` need. `color` needs none.
  const animatedProps = useAnimatedProps(() => {
    const value = segment.value;
    const {d, lineWidth, color} =
      value?.d && value.pageKey === pageKey && value.kind === kind
        ? value
        : EMPTY_SEGMENT;
    return {
      d,
      color,
      fillOpacity: lineWidth ? 0 : 1,
      strokeOpacity: lineWidth ? 1 : 0,
      strokeWidth: lineWidth,
    };
  });

  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill="currentColor"
      stroke="currentColor"
      strokeLinecap="round"
      strokeLinejoin="round"
      testID={`active-${kind}`}
    />
  );
}

/** Draws `stroke` inside a PageLayer while it is of `kind` and belongs to `pageKey`. */
export function ActiveStroke({stroke, pageKey, kind}) {
  return (
    <G opacity={kind === 'highlight' ? HIGHLIGHT_OPACITY : 1}>
      <Segment kind={kind} pageKey={pageKey} segment={stroke.head} />
      <Segment kind={kind} pageKey={pageKey} segment={stroke.tail} />
    </G>
  );
}
