import {ScrollView, View} from 'react-native';
import {Backdrop} from 'common/Backdrop/Backdrop';
import {Overlay} from 'common/Overlay/Overlay';
import styles from './styles';
import {useAnchoredPosition} from './useAnchoredPosition';

/** A card beside the view in `anchorRef`. Mount it to show it. */
export function Popover({anchorRef, label, onClose, style, children}) {
  const position = useAnchoredPosition(anchorRef);
  return (
    <Overlay isModal>
      <Backdrop onDismiss={onClose} />
      {position && (
        <View aria-label={label} role="dialog" style={[styles.card, position]}>
          <ScrollView
            contentContainerStyle={[styles.content, style]}
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      )}
    </Overlay>
  );
}
