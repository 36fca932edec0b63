import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  list: {paddingBottom: 12},
  // The chips scroll into the panel's right padding.
  chips: {marginRight: -16},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  badge: {minWidth: 52, maxWidth: '45%', alignItems: 'flex-start'},
  description: {flex: 1},
});
