import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';
import {radii, shadows, sizes} from 'theme/metrics';

export default StyleSheet.create({
  toolbar: {
    flexShrink: 1,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  buttons: {padding: 4, alignItems: 'center'},
  divider: {
    width: 28,
    height: 1,
    marginVertical: 4,
    backgroundColor: colors.divider,
  },
  tribunalButton: {backgroundColor: colors.success},
  // The options open beside the toolbar, level with its top.
  optionsAnchor: {
    position: 'absolute',
    top: -8,
    left: -10,
    width: 1,
    height: 1,
  },
  options: {width: 296, padding: 16, gap: 12},
  choiceGroup: {gap: 6},
  choices: {flexDirection: 'row', justifyContent: 'space-between', gap: 8},
  choice: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  colorChoice: {width: sizes.touchTarget, borderRadius: sizes.touchTarget / 2},
  widthChoice: {
    flex: 1,
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  selectedChoice: {borderColor: colors.navy},
  swatch: {width: 32, height: 32, borderRadius: 16},
  widthSample: {width: 48, borderRadius: radii.control},
  switches: {paddingTop: 4, borderTopWidth: 1, borderTopColor: colors.divider},
});
