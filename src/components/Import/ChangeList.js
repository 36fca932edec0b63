import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';

const text = strings.bundleImport;

/** Names the documents in the result of `compareDocuments`. */
export function ChangeList({changes}) {
  const kinds = Object.keys(text.changeHeadings).filter(
    kind => changes[kind].length > 0,
  );
  if (kinds.length === 0) {
    return <Text color={colors.secondaryText}>{text.sameDocuments}</Text>;
  }
  return kinds.map((kind, index) => (
    <View
      accessible
      key={kind}
      style={[styles.change, index > 0 && styles.dividedChange]}>
      <Text color={colors.secondaryText} style={styles.changeHeading}>
        {text.changeHeadings[kind]}
      </Text>
      <View style={styles.fill}>
        <Text weight="medium">{text.names(changes[kind])}</Text>
        {text.changeNotes[kind] && (
          <Text color={colors.secondaryText} variant="caption">
            {text.changeNotes[kind]}
          </Text>
        )}
      </View>
    </View>
  ));
}
