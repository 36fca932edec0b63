import {ActivityIndicator} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import styles, {contentColors} from './styles';

/**
 * @param {object} props
 * @param {'accent'|'navy'|'outline'|'plain'|'danger'|'dangerOutline'|'onDark'} [props.variant] A view has one accent button at most.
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
  // Dimmed navy is a neutral grey, where the dimmed accent still looks like a fill to press.
  const isGrey = variant === 'accent' && isDisabled && !isLoading;
  const appearance = isGrey ? 'navy' : variant;
  const color = contentColors[appearance];
  return (
    <Touchable
      aria-label={label}
      isBusy={isLoading}
      isDisabled={isDisabled}
      style={[styles.button, styles[appearance], style]}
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
