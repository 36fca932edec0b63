import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  list: {paddingBottom: 12},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  badge: {minWidth: 52, maxWidth: '45%', alignItems: 'flex-start'},
  description: {flex: 1},
});
