import {StyleSheet} from 'react-native';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.badge,
  },
});
