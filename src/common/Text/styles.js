import {StyleSheet} from 'react-native';
import {fontFamilies, textVariants} from 'theme/typography';

export default StyleSheet.create({
  ...textVariants,
  regular: {fontFamily: fontFamilies.regular},
  medium: {fontFamily: fontFamilies.medium},
  semibold: {fontFamily: fontFamilies.semibold},
});
