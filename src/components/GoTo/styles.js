import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  card: {width: 380},
  content: {paddingVertical: 8, gap: 2},
  notice: {marginHorizontal: 8},
});
