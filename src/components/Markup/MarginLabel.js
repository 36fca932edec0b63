import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useViewer} from 'components/Viewer/useViewer';
import {convertRegionToView, WHOLE_PAGE} from 'domain/viewport';

import styles, {AVATAR_SIZE} from './styles';

const GAP = 4;
/** Labels overlap slightly, so that two fit in the margin of a small page. */
const COLUMN_WIDTH = AVATAR_SIZE - 4;

/**
 * Keeps `children` in the page's left margin, level with `bounds` (in PDF points), at the same size
 * for every zoom. Column 0 is beside the page where there is room, and column 1 is on its edge.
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
    const left = Math.max(pageLeft - AVATAR_SIZE / 2 - COLUMN_WIDTH, GAP);
    return {
      transform: [
        {translateX: left + columnIndex * COLUMN_WIDTH},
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
