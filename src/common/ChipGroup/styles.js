import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: 4},
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 34,
    paddingHorizontal: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedChip: {backgroundColor: colors.navy, borderColor: colors.navy},
});
