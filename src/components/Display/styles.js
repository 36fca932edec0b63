import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export const LASER_COLOR = '#FF2D2D';

export default StyleSheet.create({
  display: {overflow: 'hidden', backgroundColor: colors.black},
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  invisible: {opacity: 0},
  laserDot: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: 999,
    backgroundColor: LASER_COLOR,
    boxShadow: '0 0 16px 8px rgba(255, 45, 45, 0.45)',
  },
});
