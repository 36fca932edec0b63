import {Pressable} from 'react-native';
import styles from './styles';

/** The base of every control: a Pressable with a role and pressed and disabled feedback. */
export function Touchable({role = 'button', isDisabled, style, ...props}) {
  return (
    <Pressable
      disabled={isDisabled}
      role={role}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
