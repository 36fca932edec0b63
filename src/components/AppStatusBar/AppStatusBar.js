import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styles from './styles';

/** The status bar spans the navy rail and white content, so it gets one background of its own. */
export function AppStatusBar() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.background, {height: insets.top}]}>
      <StatusBar barStyle="light-content" />
    </View>
  );
}
