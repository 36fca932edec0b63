import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii, shadows, sizes} from 'theme/metrics';

export default StyleSheet.create({
  fill: {flex: 1},
  draggableRow: {marginHorizontal: 8, borderRadius: radii.control},
  draggedRow: {
    zIndex: 1,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  dragHandle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stop: {paddingLeft: 12, borderRadius: radii.control},
  stopColumns: {flexDirection: 'row'},
  currentStop: {backgroundColor: colors.selectedRow},
  stopNumber: {minWidth: 24, paddingTop: 11, paddingRight: 4},
  stopBody: {flex: 1, paddingBottom: 8},
  stopTarget: {paddingTop: 10, gap: 4},
  stopHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  onScreen: {flexDirection: 'row', alignItems: 'center', gap: 4},
  onScreenDot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.success,
  },
  stopNote: {minHeight: 24, paddingBottom: 4},
  stopButton: {
    alignSelf: 'flex-start',
    marginLeft: 24,
    marginBottom: 12,
    paddingHorizontal: 12,
  },
  navigation: {
    paddingHorizontal: 12,
    borderColor: colors.divider,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  summaryNote: {textAlign: 'center'},
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
