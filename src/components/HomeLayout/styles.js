import {StyleSheet} from 'react-native';
import {sizes} from 'theme/metrics';

export default StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row'},
  body: {flex: 1},
  content: {flexGrow: 1, paddingHorizontal: 36, paddingVertical: 32, gap: 20},
  narrowContent: {paddingHorizontal: 20, paddingVertical: 20},
  headerBlock: {gap: 4},
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  heading: {flex: 1},
  actions: {flexDirection: 'row', gap: 12},
});
