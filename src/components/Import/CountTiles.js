import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {formatNumber} from 'localization/format';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './styles';

/** What an update changes or, for any other bundle, what it holds. */
export function CountTiles({summary}) {
  const {changeCounts, contentCounts} = strings.bundleImport;
  const isUpdate = summary.changes && summary.outcome !== 'unchanged';
  const captions = isUpdate ? changeCounts : contentCounts;
  return (
    <View style={styles.tiles}>
      {Object.entries(captions).map(([key, getCaption]) => {
        const count = isUpdate ? summary.changes[key].length : summary[key];
        return (
          <View accessible key={key} style={styles.tile}>
            <Text
              adjustsFontSizeToFit
              numberOfLines={1}
              style={styles.tileCount}
              variant="title">
              {formatNumber(count)}
            </Text>
            <Text color={colors.secondaryText} variant="caption">
              {getCaption(count)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
