import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, shadows} from 'theme/metrics';

export default StyleSheet.create({
  card: {
    minWidth: 220,
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.floating,
  },
  content: {padding: 4},
});
