import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  row: {
    minHeight: 58,
    marginHorizontal: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedRow: {backgroundColor: colors.selectedRow},
});
