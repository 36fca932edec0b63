import {Pressable} from 'react-native';
import styles from './styles';

/**
 * The base of every control: a Pressable with a role and pressed and disabled feedback.
 * With `isBusy` it ignores presses but is not dimmed, so that its progress stays legible.
 */
export function Touchable({
  role = 'button',
  isDisabled,
  isBusy,
  style,
  ...props
}) {
  return (
    <Pressable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      role={role}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && !isBusy && styles.disabled,
      ]}
      {...props}
    />
  );
}
