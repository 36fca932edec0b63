import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  app: {flex: 1},
  cover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.navy,
  },
  content: {
    flexGrow: 1,
    padding: 32,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
  },
  tile: {
    padding: 24,
    borderRadius: radii.sheet,
    backgroundColor: colors.navyRaised,
  },
  textBlock: {maxWidth: 520, gap: 8},
  text: {textAlign: 'center'},
  actions: {width: '100%', maxWidth: 300, gap: 12},
  unavailable: {opacity: 0.4},
});
