import {StyleSheet} from 'react-native';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.control,
  },
  edgeToEdge: {borderRadius: 0},
  message: {flex: 1, paddingVertical: 10},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
