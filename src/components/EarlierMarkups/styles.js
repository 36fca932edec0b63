import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  banner: {borderRadius: 0},
  columns: {gap: 16},
  wideColumns: {flexDirection: 'row'},
  flexible: {flex: 1},
  columnHeader: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  preview: {
    height: 460,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.pageBackdrop,
  },
});
