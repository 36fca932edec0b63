import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  backdrop: {backgroundColor: colors.scrim},
  fill: {flex: 1, pointerEvents: 'box-none'},
  frame: {alignItems: 'center', justifyContent: 'center', padding: 20},
  card: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padding: {padding: 28},
  narrowPadding: {padding: 20},
  content: {paddingBottom: 8, gap: 16},
  header: {gap: 4},
  actions: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 12,
  },
  // Only the colour changes: a change of height would alter whether the content scrolls.
  dividedActions: {borderTopColor: colors.divider},
});
