import {ScrollView, View} from 'react-native';
import {Text} from 'common/Text/Text';
import {colors} from 'theme/colors';
import {Illustration} from './Illustration';
import styles from './styles';

/** Fills its parent with an illustration, one sentence and the next actions (`children`). */
export function EmptyState({icon, title, message, isError = false, children}) {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled">
      <Illustration
        icon={icon}
        tileColor={isError ? colors.error : colors.navy}
      />
      <View role={isError ? 'alert' : undefined} style={styles.textBlock}>
        {title && (
          <Text role="heading" style={styles.text} variant="heading">
            {title}
          </Text>
        )}
        <Text color={colors.secondaryText} style={styles.text}>
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}
