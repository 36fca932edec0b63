import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export default StyleSheet.create({
  flexible: {flex: 1, minWidth: 0},
  list: {paddingBottom: 12},
  exhibitHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 14,
    paddingBottom: 4,
  },
  item: {flexDirection: 'row', gap: 10},
  itemIcon: {paddingTop: 3},
  pageTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  noteInput: {minHeight: 150, maxHeight: 220},
  byline: {flexDirection: 'row', alignItems: 'center', gap: 8},
  saveStatus: {flexDirection: 'row', alignItems: 'center', gap: 4},
  colleagueNote: {
    gap: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
