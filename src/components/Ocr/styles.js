import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  progress: {gap: 4, paddingBottom: 4},
  progressLabels: {flexDirection: 'row', gap: 8},
  progressTitle: {flex: 1},
  failedPages: {marginHorizontal: -20},
});
