import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export default StyleSheet.create({
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
});
