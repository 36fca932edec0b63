import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  fill: {flex: 1},
  digits: {flexDirection: 'row'},
  digit: {textAlign: 'center'},
  railTile: {padding: 4, gap: 2, backgroundColor: colors.navyRaised},
  railPartyName: {maxWidth: 68},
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
  cardHeader: {flexDirection: 'row', alignItems: 'center', gap: 6},
  runningDot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.white,
  },
  allotment: {marginTop: 8, marginBottom: 12},
  formRow: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  minutesField: {width: 104},
  removeColumn: {width: sizes.touchTarget, marginTop: 24},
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
