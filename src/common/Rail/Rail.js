import {ScrollView, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Logo from 'assets/logo.svg';
import styles from './styles';

/** The navy column at the left of a screen: the logo, `children`, and `footer` at the bottom. */
export function Rail({footer, children}) {
  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.rail}>
      <ScrollView
        contentContainerStyle={styles.content}
        role="navigation"
        showsVerticalScrollIndicator={false}
        style={styles.scroller}>
        <View aria-hidden style={styles.logo}>
          <Logo height={40} width={40} />
        </View>
        {children}
        <View style={styles.footer}>{footer}</View>
      </ScrollView>
    </SafeAreaView>
  );
}
