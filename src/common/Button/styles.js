import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';

/** The color of a button's label and icon, by variant. */
export const contentColors = {
  accent: colors.white,
  navy: colors.white,
  outline: colors.text,
  plain: colors.text,
  danger: colors.white,
  dangerOutline: colors.error,
  onDark: colors.white,
};

const OUTLINE = {
  backgroundColor: colors.card,
  borderWidth: 1,
  borderColor: colors.controlBorder,
};

export default StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderRadius: radii.control,
  },
  label: {flexShrink: 1},
  accent: {backgroundColor: colors.accent},
  navy: {backgroundColor: colors.navy},
  outline: OUTLINE,
  plain: {},
  danger: {backgroundColor: colors.error},
  dangerOutline: OUTLINE,
  onDark: {borderWidth: 1, borderColor: colors.borderOnDark},
});
