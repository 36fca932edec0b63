import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  tooltip: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.badge,
    backgroundColor: colors.navy,
    pointerEvents: 'none',
  },
});
