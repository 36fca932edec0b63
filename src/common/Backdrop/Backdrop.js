import {Pressable, StyleSheet} from 'react-native';
import {useBackButton} from 'hooks/useBackButton';
import strings from 'localization/strings';

/** Fills its parent and calls `onDismiss`, if given, on a tap or Android's back button. */
export function Backdrop({onDismiss, style}) {
  useBackButton(() => onDismiss?.());
  return (
    <Pressable
      aria-label={strings.common.dismiss}
      disabled={!onDismiss}
      onPress={onDismiss}
      role="button"
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
