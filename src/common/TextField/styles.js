import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, sizes} from 'theme/metrics';
import {textVariants} from 'theme/typography';

const BORDER_WIDTH = 2;

export default StyleSheet.create({
  field: {gap: 6},
  box: {
    paddingLeft: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.canvas,
    backgroundColor: colors.canvas,
  },
  focusedBox: {borderColor: colors.navy, backgroundColor: colors.card},
  invalidBox: {borderColor: colors.error},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget - 2 * BORDER_WIDTH,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: 12,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 112,
    paddingVertical: 12,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: 'top',
  },
  button: {marginVertical: -BORDER_WIDTH, marginLeft: -16},
});
