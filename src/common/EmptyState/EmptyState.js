import {ScrollView, View} from 'react-native';
import {Text} from 'common/Text/Text';
import {colors} from 'theme/colors';
import {Illustration} from './Illustration';
import styles from './styles';

/**
 * Fills its parent with an illustration, one sentence and the next actions (`children`).
 * `isLarge` suits a whole screen, and the default size a panel or a sheet.
 */
export function EmptyState({
  icon,
  title,
  message,
  isError = false,
  isLarge = false,
  children,
}) {
  return (
    <ScrollView
      contentContainerStyle={[
        styles.container,
        isLarge && styles.largeContainer,
      ]}
      keyboardShouldPersistTaps="handled">
      <Illustration
        icon={icon}
        scale={isLarge ? 1.4 : 1}
        tileColor={isError ? colors.error : colors.navy}
      />
      <View role={isError ? 'alert' : undefined} style={styles.textBlock}>
        {title && (
          <Text
            role="heading"
            style={styles.text}
            variant={isLarge ? 'title' : 'heading'}>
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
