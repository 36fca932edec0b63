import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  content: {flex: 1},
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
});
