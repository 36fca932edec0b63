import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';
import styles from './styles';

/** The state in a card's footer, such as "Read-only". */
export function MatterStatus({icon, text, color = colors.secondaryText}) {
  return (
    <View style={styles.status}>
      <Icon color={color} icon={icon} size={sizes.smallIcon} />
      <Text
        color={color}
        style={styles.statusText}
        variant="caption"
        weight="medium">
        {text}
      </Text>
    </View>
  );
}
