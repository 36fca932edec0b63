import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {tones} from 'theme/colors';
import styles from './styles';

/** @param {{text: string, tone?: keyof tones, style?: object}} props */
export function Badge({text, tone = 'neutral', style}) {
  const {color, backgroundColor} = tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor}, style]}>
      <Text color={color} numberOfLines={1} variant="caption" weight="semibold">
        {text}
      </Text>
    </View>
  );
}
