import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

export default StyleSheet.create({
  rail: {backgroundColor: colors.navy},
  // The rail widens for large text.
  scroller: {minWidth: sizes.rail, maxWidth: sizes.rail * 1.2},
  content: {flexGrow: 1, paddingHorizontal: 6, paddingBottom: 14, gap: 6},
  logo: {height: 78, alignItems: 'center', justifyContent: 'center'},
  footer: {marginTop: 'auto', gap: 6},
  item: {
    minHeight: 62,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radii.control,
  },
  activeItem: {backgroundColor: colors.accent},
});
