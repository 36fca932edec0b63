import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

export default StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  text: {flex: 1},
  track: {
    width: 48,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: 14,
    backgroundColor: colors.secondaryText,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.success},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: colors.white,
  },
});
