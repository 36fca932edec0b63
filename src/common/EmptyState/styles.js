import {StyleSheet} from 'react-native';
import {radii} from 'theme/metrics';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    padding: 24,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
  },
  tile: {
    position: 'absolute',
    right: 20,
    bottom: 12,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  textBlock: {maxWidth: 380, gap: 4},
  text: {textAlign: 'center'},
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
  },
});
