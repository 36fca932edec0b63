import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

/** A chip's touch target extends into the gaps beside it. */
export const CHIP_GAP = 4;

export default StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: CHIP_GAP},
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    minWidth: sizes.touchTarget - CHIP_GAP,
    minHeight: 34,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selectedChip: {backgroundColor: colors.navy, borderColor: colors.navy},
});
