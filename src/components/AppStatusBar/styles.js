import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export default StyleSheet.create({
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    backgroundColor: colors.navy,
  },
});
