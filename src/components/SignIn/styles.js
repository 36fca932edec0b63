import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  form: {gap: 16},
  button: {minHeight: 48},
  countdown: {alignItems: 'center', justifyContent: 'center'},
  // With its border, the field is as tall as the button.
  emailInput: {minHeight: 44},
  boxes: {flexDirection: 'row', gap: 8},
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.canvas,
  },
  activeBox: {borderColor: colors.navy, backgroundColor: colors.card},
  invalidBox: {borderColor: colors.error},
  disabledBox: {opacity: 0.5},
  // iPadOS sends no touch to a view whose opacity is below 0.01, and Paste needs one.
  codeField: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
});
