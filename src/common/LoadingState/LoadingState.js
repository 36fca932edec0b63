import {ActivityIndicator, View} from 'react-native';
import {Text} from 'common/Text/Text';
import {colors} from 'theme/colors';
import styles from './styles';

export function LoadingState({message}) {
  return (
    <View role="status" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.navy} size="large" />
      <Text color={colors.secondaryText}>{message}</Text>
    </View>
  );
}
