import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, shadows} from 'theme/metrics';

export const CARD_MARGIN = 16;

export default StyleSheet.create({
  card: {
    maxWidth: 480,
    marginRight: CARD_MARGIN,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.control,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
  },
  errorCard: {backgroundColor: colors.error},
  message: {flexShrink: 1, paddingVertical: 16},
  button: {marginRight: -10},
});
