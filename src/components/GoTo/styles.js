import {StyleSheet} from 'react-native';
import {sizes} from 'theme/metrics';

export default StyleSheet.create({
  card: {width: 380},
  narrowCard: {left: sizes.rail + 16, right: 12, maxWidth: '100%'},
  content: {paddingVertical: 8, gap: 2},
  notice: {marginHorizontal: 8},
});
