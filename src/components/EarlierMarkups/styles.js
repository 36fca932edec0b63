import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  // Stacked, the current version comes first, so that Keep is not offered before it is seen.
  columns: {flexDirection: 'column-reverse', gap: 4},
  wideColumns: {flexDirection: 'row', gap: 16},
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
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.pageBackdrop,
  },
  shortPreview: {height: 220},
});
