import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

const STEP_GAP = 12;

export default StyleSheet.create({
  fill: {flex: 1},
  tiles: {flexDirection: 'row', gap: 12},
  tile: {
    flex: 1,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  tileCount: {fontSize: 24, lineHeight: 32},
  steps: {paddingVertical: 4, gap: 16},
  step: {gap: 8},
  stepRow: {flexDirection: 'row', alignItems: 'center', gap: STEP_GAP},
  stepProgress: {marginLeft: sizes.icon + STEP_GAP},
  change: {flexDirection: 'row', gap: 12},
  dividedChange: {
    marginTop: -4,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  changeHeading: {width: 108},
});
