import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

export default StyleSheet.create({
  // A link's lengths are in PDF points, and scale with the page.
  link: {
    position: 'absolute',
    justifyContent: 'flex-end',
    borderRadius: 2,
    backgroundColor: colors.linkFill,
  },
  missingLink: {
    backgroundColor: 'rgba(143, 90, 0, 0.14)',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.warning,
  },
  highlightedLink: {
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.link,
  },
  underline: {height: 1, backgroundColor: colors.link},

  bar: {
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.infoBackground,
  },
  progressRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  flexible: {flex: 1},

  dragSource: {minHeight: sizes.touchTarget, justifyContent: 'center'},

  citedInList: {width: 320},
  citedInTitle: {paddingHorizontal: 12, paddingVertical: 10},
  sourceHeading: {
    marginHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  citingPage: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
