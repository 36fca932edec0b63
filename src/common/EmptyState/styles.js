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
  largeContainer: {paddingHorizontal: 0, gap: 24},
  tile: {
    position: 'absolute',
    right: '13%',
    bottom: '9%',
    width: '26%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  textBlock: {maxWidth: 480, gap: 4},
  text: {textAlign: 'center'},
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
  },
});
