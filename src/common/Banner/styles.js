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
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  stackedContent: {flexDirection: 'column', alignItems: 'stretch'},
  message: {flexShrink: 1, paddingVertical: 10},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  stackedAction: {marginTop: -16, marginBottom: 2, alignItems: 'flex-start'},
});
