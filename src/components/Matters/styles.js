import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

const CELL_PADDING = 10;

export default StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {padding: CELL_PADDING},
  cellInRow: {minHeight: 228 + 2 * CELL_PADDING},
  emptyActions: {width: 300, maxWidth: '100%', gap: 12},
  card: {
    flexGrow: 1,
    padding: 20,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  badgeRow: {
    minHeight: 24,
    marginRight: 2 * sizes.touchTarget - 8,
    flexDirection: 'row',
  },
  badge: {flexShrink: 1},
  controls: {
    position: 'absolute',
    top: CELL_PADDING + 11,
    right: CELL_PADDING + 9,
    flexDirection: 'row',
  },
  title: {marginVertical: 12, fontSize: 18, lineHeight: 25},
  notice: {marginBottom: 12, alignSelf: 'flex-start'},
  problem: {
    marginBottom: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.chip,
    backgroundColor: colors.errorBackground,
  },
  contents: {marginTop: 'auto', fontSize: 13},
  footer: {
    marginTop: 12,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  status: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6},
  statusText: {flexShrink: 1},
});
