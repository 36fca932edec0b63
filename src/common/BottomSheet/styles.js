import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, shadows} from 'theme/metrics';

export default StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 12,
    right: 12,
    bottom: 0,
    left: 12,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  header: {paddingTop: 8, paddingLeft: 20, paddingRight: 12, gap: 4},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.controlBorder,
  },
  headerRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  title: {flex: 1},
  content: {padding: 20, paddingTop: 12, gap: 12},
});
