import {View} from 'react-native';
import {colors} from 'theme/colors';
import styles from './styles';

export function ProgressBar({
  label,
  fraction,
  color = colors.accent,
  trackColor = colors.divider,
}) {
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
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
