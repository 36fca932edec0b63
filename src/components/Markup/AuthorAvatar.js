import {View} from 'react-native';

import {Text} from 'common/Text/Text';
import {getInitials} from 'domain/markup/author';
import {colors} from 'theme/colors';

import styles from './styles';

/** The initials of `name`. It is decorative: label its parent. */
export function AuthorAvatar({name}) {
  return (
    <View aria-hidden style={styles.avatar}>
      <Text color={colors.white} maxFontSizeMultiplier={1} variant="footnote">
        {getInitials(name)}
      </Text>
    </View>
  );
}
