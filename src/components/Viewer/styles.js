import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';

export default StyleSheet.create({
  fill: {flex: 1},
  viewer: {flex: 1, minWidth: 0, backgroundColor: colors.card},
  header: {
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  narrowHeader: {paddingTop: 8, paddingBottom: 4, gap: 2},
  headerRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
  goTo: {width: 176, marginRight: 6},
  wideGoTo: {flex: 1},
  heading: {flex: 1, minWidth: 0},
  subtitle: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  dateAndPage: {flexDirection: 'row', flexShrink: 1},
  date: {flexShrink: 1},
  pagePosition: {flexShrink: 0},
  actions: {flexDirection: 'row'},
  stage: {flex: 1, backgroundColor: colors.pageBackdrop},
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  wideFooter: {flexDirection: 'row'},
  pageControls: {
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  stopColumn: {width: 344, paddingVertical: 4, borderLeftWidth: 1},
  stopRow: {paddingVertical: 4, borderTopWidth: 1},
  backButton: {maxWidth: '45%', flexShrink: 1},
});
