import X from 'lucide-react-native/icons/x';
import {ScrollView, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Appear} from 'common/Appear/Appear';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {useBackButton} from 'hooks/useBackButton';
import {useKeyboardOverlap} from 'hooks/useKeyboardOverlap';
import strings from 'localization/strings';
import styles from './styles';

const DISMISS_DISTANCE = 40;

/** A non-modal sheet at the bottom of its parent, above the keyboard. Mount it to show it. */
export function BottomSheet({title, headerActions, onClose, children}) {
  const {viewRef, overlapHeight} = useKeyboardOverlap();
  useBackButton(onClose);

  const dismissGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: 12,
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
    },
  });

  return (
    <View
      collapsable={false}
      ref={viewRef}
      style={[styles.frame, {paddingBottom: overlapHeight}]}>
      <Appear
        aria-label={title}
        offsetY={48}
        role="dialog"
        style={styles.sheet}>
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={styles.headerRow}>
              <Text
                numberOfLines={1}
                role="heading"
                style={styles.title}
                variant="title">
                {title}
              </Text>
              {headerActions}
              <IconButton
                icon={X}
                label={strings.common.close}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </Appear>
    </View>
  );
}
