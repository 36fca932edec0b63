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

export default StyleSheet.create({
  canvas: {flex: 1, overflow: 'hidden'},
  slide: {...fill, overflow: 'hidden', pointerEvents: 'none'},
  sheet: {backgroundColor: colors.white, boxShadow: shadows.page},
  surface: fill,
  spinner: {...fill, justifyContent: 'center'},
  failure: {
    ...fill,
    paddingLeft: PAGE_INSETS.left,
    paddingRight: PAGE_INSETS.right,
    backgroundColor: colors.card,
  },
});
