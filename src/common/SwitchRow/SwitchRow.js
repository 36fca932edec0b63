import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {colors} from 'theme/colors';
import styles from './styles';

/** A setting whose whole row is the switch. */
export function SwitchRow({label, description, value, onChange, isDisabled}) {
  return (
    <Touchable
      aria-checked={value}
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      role="switch"
      style={styles.row}>
      <View style={styles.text}>
        <Text weight="medium">{label}</Text>
        {description && (
          <Text color={colors.secondaryText} variant="caption">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}
