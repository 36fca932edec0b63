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
    height: 28,
    alignItems: 'flex-start',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    backgroundColor: colors.canvas,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.success,
    backgroundColor: colors.success,
  },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 4.5,
    borderRadius: 11,
    backgroundColor: colors.secondaryText,
  },
  checkedThumb: {
    width: 22,
    height: 22,
    marginHorizontal: 1.5,
    backgroundColor: colors.white,
  },
});
