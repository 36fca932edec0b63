import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row'},
  body: {flex: 1},
  content: {flexGrow: 1, paddingHorizontal: 36, paddingVertical: 32, gap: 20},
  narrowContent: {paddingHorizontal: 20, paddingVertical: 20},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  heading: {maxWidth: '100%'},
  actions: {maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: 12},
});
