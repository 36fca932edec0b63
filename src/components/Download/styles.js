import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
};

export default StyleSheet.create({
  list: {gap: 12},
  card: {
    paddingHorizontal: 20,
    paddingVertical: 16,
    gap: 16,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  summary: {...WRAPPING_ROW, gap: 16},
  iconTile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  description: {flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: 4},
  details: {...WRAPPING_ROW, columnGap: 8, rowGap: 4},
  detailsText: {flexShrink: 1, fontSize: 13},
  badge: {maxWidth: '100%'},
  actions: {...WRAPPING_ROW, maxWidth: '100%', gap: 12},
  mainButton: {minWidth: 136},
  narrowMainButton: {flexGrow: 1},
  failure: {marginTop: 4},
  footer: {
    paddingTop: 12,
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  progressText: {
    ...WRAPPING_ROW,
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
