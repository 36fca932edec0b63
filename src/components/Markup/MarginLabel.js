import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useViewer} from 'components/Viewer/useViewer';
import {convertRegionToView, WHOLE_PAGE} from 'domain/viewport';

import styles, {AVATAR_SIZE} from './styles';

const GAP = 4;

/**
 * Keeps `children` in the page's left margin, level with `bounds` (in PDF points), at the same size
 * for every zoom. Labels of different `columnIndex` do not overlap.
 */
export function MarginLabel({bounds, columnIndex, label, children}) {
  const {layout, viewport, pageSize} = useViewer();
  const center = {
    x: (bounds.x + bounds.width / 2) / pageSize.width,
    y: (bounds.y + bounds.height / 2) / pageSize.height,
    width: 0,
    height: 0,
  };
  const animatedStyle = useAnimatedStyle(() => {
    const pageLeft = convertRegionToView(layout, viewport.value, WHOLE_PAGE).x;
    const {y} = convertRegionToView(layout, viewport.value, center);
    const left = Math.max(pageLeft - AVATAR_SIZE / 2, GAP);
    return {
      transform: [
        {translateX: left + columnIndex * (AVATAR_SIZE + GAP)},
        {translateY: y - AVATAR_SIZE / 2},
      ],
    };
  });

  return (
    <Animated.View
      accessible
      aria-label={label}
      role="img"
      style={[styles.marginLabel, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
