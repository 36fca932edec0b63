import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useWindowLayout} from 'hooks/useWindowLayout';
import {Hero} from './Hero';
import {SignInPane} from './SignInPane';
import styles from './styles';

/** SignInPane keeps its position in the tree in both layouts, so rotating the tablet keeps typed text. */
export function Welcome() {
  const {isCompact} = useWindowLayout();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      {!isCompact && <Hero />}
      <KeyboardAvoidingView behavior="padding" style={styles.pane}>
        <ScrollView
          contentContainerStyle={styles.paneContent}
          keyboardShouldPersistTaps="handled">
          {isCompact && <Hero />}
          <View style={styles.formFrame}>
            <SignInPane />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
