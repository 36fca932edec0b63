import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';

/**
 * A labelled TextInput with its error beneath. With `isLabelHidden`, only screen readers get `label`.
 * `button` holds the props of an IconButton at the end of the field.
 */
export function TextField({
  label,
  isLabelHidden = false,
  isClearable = false,
  icon,
  button,
  error,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="caption" weight="medium">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}>
        {icon && <Icon color={colors.secondaryText} icon={icon} size={18} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.6}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          placeholderTextColor={colors.secondaryText}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {isClearable && Boolean(inputProps.value) && (
          <IconButton
            icon={X}
            label={strings.common.clear}
            onPress={() => inputProps.onChangeText('')}
            style={styles.button}
          />
        )}
        {button && <IconButton {...button} style={styles.button} />}
      </View>
      {Boolean(error) && (
        <Text color={colors.error} role="alert" variant="caption">
          {error}
        </Text>
      )}
    </View>
  );
}
