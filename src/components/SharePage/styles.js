import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: 24},
  column: {gap: 12},
  sidebar: {width: 296},
  preview: {borderRadius: radii.control, backgroundColor: colors.pageBackdrop},
  tallPreview: {flex: 1, height: 500},
  shortPreview: {height: 300},
  pdfFrame: {flex: 1, margin: 12},
  pdf: {flex: 1, backgroundColor: colors.pageBackdrop},
  choice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  choiceLabel: {flex: 1},
  radio: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.secondaryText,
  },
  checkedRadio: {borderWidth: 6, borderColor: colors.navy},
});
