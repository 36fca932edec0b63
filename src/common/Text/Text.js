import {Text as NativeText} from 'react-native';
import {colors} from 'theme/colors';
import styles from './styles';

/**
 * @param {object} props
 * @param {'display'|'title'|'heading'|'body'|'caption'|'footnote'} [props.variant]
 * @param {'regular'|'medium'|'semibold'} [props.weight] Overrides the variant's weight.
 */
export function Text({
  variant = 'body',
  weight,
  color = colors.text,
  style,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[styles[variant], styles[weight], {color}, style]}
      {...textProps}
    />
  );
}
