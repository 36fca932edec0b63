import {View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {G} from 'react-native-svg';
import styles from './styles';

const AnimatedGroup = Animated.createAnimatedComponent(G);

function getRotationMatrix({rotation, pageSize: {width, height}}) {
  return {
    0: [1, 0, 0, 1, 0, 0],
    90: [0, 1, -1, 0, height, 0],
    180: [-1, 0, 0, -1, width, height],
    270: [0, -1, 1, 0, 0, width],
  }[rotation];
}

/**
 * An SVG layer whose children are in PDF points of the unrotated page, and follow the shared value
 * `viewport` without a render. It uses no context. It stays the size of the view, because Android
 * backs it with a bitmap.
 */
export function PageLayer({layout, viewport, style, testID, children}) {
  // Animated props reach the native group unprocessed, and it reads only `matrix`. A React render
  // derives the same matrix from `translate` and `scale`.
  const animatedProps = useAnimatedProps(() => {
    const {scale, x, y} = viewport.value;
    return {matrix: [scale, 0, 0, scale, x, y], translate: [x, y], scale};
  });
  return (
    <View style={[styles.layer, style]} testID={testID}>
      <Svg height={layout.viewSize.height} width={layout.viewSize.width}>
        <AnimatedGroup animatedProps={animatedProps}>
          <G transform={getRotationMatrix(layout)}>{children}</G>
        </AnimatedGroup>
      </Svg>
    </View>
  );
}
