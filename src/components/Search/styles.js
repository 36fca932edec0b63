import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export default StyleSheet.create({
  list: {paddingBottom: 12},
  row: {paddingVertical: 12},
  rowHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 4,
  },
  location: {flex: 1},
  scanTag: {flexDirection: 'row', alignItems: 'center', gap: 4},
  hit: {backgroundColor: colors.textMatch},
});
