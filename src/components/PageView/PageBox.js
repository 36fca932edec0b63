import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {convertPageToView} from 'domain/viewport';
import styles from './styles';

/**
 * A view laid out at `size` and transformed to cover `region` of the page. An image inside it is
 * decoded at `size`, so it stays sharp however small the region is.
 */
export function PageBox({layout, viewport, region, size, style, ...viewProps}) {
  const {width, height} = size;
  const animatedStyle = useAnimatedStyle(() => {
    const {scale} = viewport.value;
    const center = convertPageToView(layout, viewport.value, {
      x: region.x + region.width / 2,
      y: region.y + region.height / 2,
    });
    return {
      transform: [
        {translateX: center.x - width / 2},
        {translateY: center.y - height / 2},
        {rotate: `${layout.rotation}deg`},
        {scaleX: (region.width * layout.pageSize.width * scale) / width},
        {scaleY: (region.height * layout.pageSize.height * scale) / height},
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.box, {width, height}, style, animatedStyle]}
      {...viewProps}
    />
  );
}
