import {ActivityIndicator} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import styles, {contentColors} from './styles';

/**
 * @param {object} props
 * @param {'accent'|'navy'|'outline'|'plain'|'danger'|'onDark'} [props.variant] A view has one accent button at most.
 */
export function Button({
  label,
  icon,
  variant = 'outline',
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const color = contentColors[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon color={color} icon={icon} size={18} />}
      <Text
        color={color}
        numberOfLines={1}
        style={styles.label}
        weight="medium">
        {label}
      </Text>
    </Touchable>
  );
}
