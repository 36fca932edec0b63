import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {tones} from 'theme/colors';
import styles from './styles';

/** An inline message with an icon and an optional action. `tone` is a key of `tones`. */
export function Banner({
  tone = 'neutral',
  icon,
  message,
  actionLabel,
  onAction,
  isEdgeToEdge,
  style,
}) {
  const {color, backgroundColor} = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[
        styles.banner,
        isEdgeToEdge && styles.edgeToEdge,
        {backgroundColor},
        style,
      ]}>
      <Icon color={color} icon={icon} size={18} />
      <Text style={styles.message}>{message}</Text>
      {actionLabel && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text weight="semibold">{actionLabel}</Text>
        </Touchable>
      )}
    </View>
  );
}
