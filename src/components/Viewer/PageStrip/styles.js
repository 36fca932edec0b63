import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export const ITEM_WIDTH = 54;
export const STRIP_PADDING = 11;
export const THUMBNAIL_SIZE = Object.freeze({width: 42, height: 58});

export default StyleSheet.create({
  strip: {flex: 1, minWidth: ITEM_WIDTH + 2 * STRIP_PADDING},
  content: {paddingHorizontal: STRIP_PADDING},
  item: {
    width: ITEM_WIDTH,
    paddingTop: 5,
    paddingBottom: 4,
    alignItems: 'center',
  },
  ring: {
    padding: 1,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  openRing: {borderColor: colors.accent},
  sheet: {
    width: THUMBNAIL_SIZE.width + 2,
    height: THUMBNAIL_SIZE.height + 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  image: THUMBNAIL_SIZE,
  sidewaysImage: {width: THUMBNAIL_SIZE.height, height: THUMBNAIL_SIZE.width},
  marker: {position: 'absolute', top: 3, right: 0},
});
