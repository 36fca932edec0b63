import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  tabs: {
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  leaveOutButton: {paddingHorizontal: 0},
  tabList: {flex: 1},
  editor: {flexDirection: 'row', gap: 20},
  preview: {width: 180, alignItems: 'center', gap: 4},
  narrowPreview: {width: 104},
  page: {
    width: '100%',
    aspectRatio: 0.74,
    padding: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.pageBackdrop,
  },
  pdf: {flex: 1, width: '100%', backgroundColor: colors.pageBackdrop},
  fields: {flex: 1, gap: 12},
  fieldRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
  labelField: {flexGrow: 1, flexBasis: 140},
  dateField: {flexGrow: 1, flexBasis: 200},
});
