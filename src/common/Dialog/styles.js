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
  content: {padding: 28, paddingBottom: 20, gap: 16},
  header: {gap: 4},
  actions: {
    paddingHorizontal: 28,
    paddingBottom: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 12,
  },
});
