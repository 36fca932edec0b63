import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {shadows} from 'theme/metrics';

/** The right inset keeps a fitted page clear of the toolbar. */
export const PAGE_INSETS = Object.freeze({
  top: 16,
  right: 76,
  bottom: 16,
  left: 16,
});

const fill = {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0};
const pageFrame = {
  ...fill,
  paddingLeft: PAGE_INSETS.left,
  paddingRight: PAGE_INSETS.right,
};

export default StyleSheet.create({
  canvas: {flex: 1, overflow: 'hidden'},
  slide: {...fill, overflow: 'hidden', pointerEvents: 'none'},
  sheet: {backgroundColor: colors.white, boxShadow: shadows.page},
  surface: fill,
  spinner: {...pageFrame, justifyContent: 'center'},
  failure: {...pageFrame, backgroundColor: colors.card},
  controls: {
    position: 'absolute',
    top: 16,
    right: 12,
    bottom: 4,
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
  fitButton: {
    width: 54,
    height: 54,
    marginBottom: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
