import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

const CARD = {
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.divider,
  backgroundColor: colors.card,
};
const NOTICES_COLUMN = {width: '100%', maxWidth: 760};

export default StyleSheet.create({
  column: {gap: 28},
  columns: {flexDirection: 'row', alignItems: 'flex-start'},
  mainColumn: {flex: 3},
  sideColumn: {flex: 2},
  section: {gap: 12},
  sectionHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  card: {...CARD, paddingHorizontal: 20, paddingVertical: 16, gap: 12},
  divider: {height: 1, backgroundColor: colors.divider},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 12,
  },
  stackedRow: {minHeight: sizes.touchTarget, justifyContent: 'center', gap: 12},
  rowContent: {flexDirection: 'row', gap: 12},
  wideRowContent: {flexGrow: 1, flexShrink: 1, flexBasis: 240},
  rowText: {flex: 1, justifyContent: 'center'},
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.canvas,
  },
  buttonRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  noticesScreen: {flex: 1, padding: 24, alignItems: 'center', gap: 20},
  noticesHeader: {
    ...NOTICES_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
  },
  noticeList: {...NOTICES_COLUMN, ...CARD},
  noticeRow: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  noticeBadge: {maxWidth: '45%', alignSelf: 'center'},
});
