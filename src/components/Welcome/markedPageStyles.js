import {Platform, StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, shadows} from 'theme/metrics';

export default StyleSheet.create({
  frame: {height: 376, pointerEvents: 'none'},
  page: {
    position: 'absolute',
    top: 18,
    left: 60,
    width: 520,
    height: 640,
    paddingHorizontal: 56,
    paddingTop: 44,
    gap: 10,
    borderRadius: 8,
    backgroundColor: colors.card,
    transform: [{rotate: '-4deg'}],
  },
  excerpt: {left: 44, height: 330, overflow: 'hidden'},
  text: {
    color: colors.text,
    fontFamily: Platform.select({ios: 'Times New Roman', default: 'serif'}),
    fontSize: 13.5,
    lineHeight: 21,
    textAlign: 'justify',
  },
  heading: {fontWeight: 'bold'},
  highlight: {backgroundColor: colors.textMatch},
  circle: {position: 'absolute', top: -3, left: -10},
  goTo: {
    height: 44,
    marginTop: 8,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 8,
    borderRadius: radii.control,
    backgroundColor: colors.accent,
    boxShadow: shadows.floating,
  },
});
