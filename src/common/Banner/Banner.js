import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {tones} from 'theme/colors';
import styles from './styles';

// In a narrow window, a longer action goes beneath the message.
const MAX_INLINE_ACTION_LENGTH = 8;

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
  const {isNarrow} = useWindowLayout();
  const isStacked = isNarrow && actionLabel?.length > MAX_INLINE_ACTION_LENGTH;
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
      <View style={[styles.content, isStacked && styles.stackedContent]}>
        <Text style={styles.message}>{message}</Text>
        {actionLabel && (
          <Touchable
            onPress={onAction}
            style={[styles.action, isStacked && styles.stackedAction]}>
            <Text weight="semibold">{actionLabel}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
