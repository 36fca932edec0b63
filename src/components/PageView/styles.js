import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  box: {position: 'absolute', top: 0, left: 0},
  image: {width: '100%', height: '100%'},
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
});
