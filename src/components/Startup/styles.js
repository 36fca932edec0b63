import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export default StyleSheet.create({
  failure: {flex: 1, paddingHorizontal: 24},
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
});
