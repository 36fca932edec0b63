import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export default StyleSheet.create({
  root: {flex: 1, overflow: 'hidden', backgroundColor: colors.canvas},
});
