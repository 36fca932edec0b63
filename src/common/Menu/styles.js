import {StyleSheet} from 'react-native';
import {sizes} from 'theme/metrics';

export default StyleSheet.create({
  item: {
    minHeight: sizes.touchTarget,
    maxWidth: 340,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  itemText: {flexShrink: 1},
});
