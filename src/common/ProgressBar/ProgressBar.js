import {View} from 'react-native';
import {clamp} from 'domain/clamp';
import {colors} from 'theme/colors';
import styles from './styles';

export function ProgressBar({
  label,
  fraction,
  color = colors.accent,
  trackColor = colors.divider,
}) {
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percentage}
      role="progressbar"
      style={[styles.track, {backgroundColor: trackColor}]}>
      <View
        style={[styles.fill, {width: `${percentage}%`, backgroundColor: color}]}
      />
    </View>
  );
}
