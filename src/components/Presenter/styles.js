import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, shadows, sizes} from 'theme/metrics';

export const REHEARSAL_SIZE = {width: 256, height: 144};

/** The shade outside the outline is the border of a view, wider than any tablet's screen. */
export const SHADE_WIDTH = 1600;

export default StyleSheet.create({
  fill: {flex: 1},
  bar: {
    minHeight: 56,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    rowGap: 4,
  },
  barStatus: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
  },
  barText: {flexShrink: 1, marginLeft: 8},
  displayName: {flex: 1, marginLeft: 4},
  barControls: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    gap: 8,
  },
  barButton: {maxWidth: 260, paddingHorizontal: 12},
  method: {flexDirection: 'row', gap: 12},
  methodIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.canvas,
  },
  preview: {
    position: 'absolute',
    bottom: 12,
    left: 12,
    padding: 6,
    borderRadius: radii.control,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  previewScreen: {
    ...REHEARSAL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.black,
  },
  previewCaption: {paddingTop: 4, textAlign: 'center'},
  preloader: {position: 'absolute', opacity: 0, pointerEvents: 'none'},
  preloadedImage: {width: 1, height: 1},
  shownList: {maxHeight: 264},
  shownRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  shownTime: {minWidth: 44},
  shade: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: SHADE_WIDTH,
    borderColor: 'rgba(2, 21, 38, 0.12)',
    pointerEvents: 'none',
  },
  outline: {
    flex: 1,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colors.success,
  },
  selection: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: 'rgba(207, 63, 28, 0.08)',
    pointerEvents: 'none',
  },
});
