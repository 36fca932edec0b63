import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  fill: {flex: 1},
  digits: {flexDirection: 'row'},
  digit: {textAlign: 'center'},
  railTile: {paddingVertical: 8, gap: 2, backgroundColor: colors.navyRaised},
  railLabel: {maxWidth: 72, textAlign: 'center'},
  overtimeRailTile: {backgroundColor: colors.error},
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  card: {
    flexGrow: 1,
    flexBasis: 212,
    padding: 16,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  // It grows, so that cards in a row stay aligned when one header wraps.
  cardHeader: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
  },
  partyName: {flexShrink: 1},
  partyStatus: {flexDirection: 'row', alignItems: 'center', gap: 6},
  runningDot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.white,
  },
  narrowCard: {flexBasis: '100%', paddingVertical: 12},
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  allotment: {marginTop: 8},
  clockButton: {marginTop: 12},
  formRow: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  minutesField: {width: 104},
  formRows: {gap: 8},
  removeColumn: {width: sizes.touchTarget},
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  dayHeader: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.chip,
    backgroundColor: colors.canvas,
  },
  runRow: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  runDuration: {minWidth: 56, textAlign: 'right'},
  leadingAction: {marginRight: 'auto'},
});
