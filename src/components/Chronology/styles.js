import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  listFrame: {flex: 1},
  untouchable: {pointerEvents: 'none'},
  list: {paddingBottom: 12},
  header: {
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.card,
  },
  headerRule: {flex: 1, height: 1, backgroundColor: colors.divider},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
  tile: {
    minWidth: 48,
    minHeight: 48,
    padding: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    borderWidth: 1,
  },
  fullDate: {borderColor: colors.controlBorder, backgroundColor: colors.card},
  partialDate: {
    borderColor: colors.controlBorder,
    borderStyle: 'dashed',
    backgroundColor: colors.canvas,
  },
  day: {marginBottom: -4},
  description: {flex: 1, gap: 2},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
