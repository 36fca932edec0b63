import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  panel: {flex: 1},
  header: {paddingHorizontal: 20, paddingTop: 14, paddingBottom: 10},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
  title: {flex: 1},
  action: {marginVertical: -8, marginRight: -12},
  controls: {paddingHorizontal: 20, paddingBottom: 4, gap: 6},
  body: {flex: 1},
  footer: {paddingHorizontal: 20, paddingTop: 12, paddingBottom: 16, gap: 8},
});
