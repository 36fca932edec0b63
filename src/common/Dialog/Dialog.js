import {useState} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Appear} from 'common/Appear/Appear';
import {Backdrop} from 'common/Backdrop/Backdrop';
import {Overlay} from 'common/Overlay/Overlay';
import {Text} from 'common/Text/Text';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {colors} from 'theme/colors';
import styles from './styles';

/**
 * A modal card with scrolling content and a row of buttons in `actions`. Mount it to show it.
 * Without `onDismiss` a tap outside does nothing, which protects typed text and running work.
 */
export function Dialog({
  overline,
  title,
  message,
  actions,
  onDismiss,
  maxWidth = 480,
  children,
}) {
  const {isNarrow} = useWindowLayout();
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const isScrollable = contentHeight > Math.ceil(viewportHeight);
  const padding = isNarrow ? styles.narrowPadding : styles.padding;
  return (
    <Overlay isModal>
      <Backdrop onDismiss={onDismiss} style={styles.backdrop} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={[styles.fill, styles.frame]}>
          <Appear
            aria-label={title}
            aria-modal
            offsetY={12}
            role="dialog"
            style={[styles.card, {maxWidth}]}>
            <ScrollView
              contentContainerStyle={[styles.content, padding]}
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(width, height) => setContentHeight(height)}
              onLayout={event =>
                setViewportHeight(event.nativeEvent.layout.height)
              }>
              <View style={styles.header}>
                {overline && (
                  <Text
                    color={colors.secondaryText}
                    numberOfLines={2}
                    variant="caption">
                    {overline}
                  </Text>
                )}
                <Text role="heading" variant="title">
                  {title}
                </Text>
                {message && <Text color={colors.secondaryText}>{message}</Text>}
              </View>
              {children}
            </ScrollView>
            {actions && (
              <View
                style={[
                  styles.actions,
                  padding,
                  isScrollable && styles.dividedActions,
                ]}>
                {actions}
              </View>
            )}
          </Appear>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
