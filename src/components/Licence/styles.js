import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  option: {
    padding: 16,
    gap: 12,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  optionButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  optionButton: {flexGrow: 1},
});
