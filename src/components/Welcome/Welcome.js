import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useKeyboardOverlap} from 'hooks/useKeyboardOverlap';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {Hero} from './Hero';
import {SignInPane} from './SignInPane';
import styles from './styles';

/** SignInPane keeps its position in the tree in both layouts, so rotating the tablet keeps typed text. */
export function Welcome() {
  const {isCompact, isNarrow} = useWindowLayout();
  const {viewRef, overlapHeight} = useKeyboardOverlap();
  const isKeyboardOpen = overlapHeight > 0;
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      {!isCompact && <Hero />}
      <View
        collapsable={false}
        ref={viewRef}
        style={[styles.pane, {paddingBottom: overlapHeight}]}>
        <ScrollView
          contentContainerStyle={styles.paneContent}
          keyboardShouldPersistTaps="handled">
          {isCompact && !isKeyboardOpen && <Hero />}
          <View style={styles.formFrame}>
            <View
              style={[styles.formColumn, !isNarrow && styles.wideFormColumn]}>
              <SignInPane />
            </View>
          </View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}
