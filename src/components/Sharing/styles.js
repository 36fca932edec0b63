import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  setting: {gap: 12},
  details: {
    paddingVertical: 12,
    paddingLeft: 16,
    paddingRight: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  detailsText: {flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2},
});
