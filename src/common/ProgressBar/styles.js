import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  track: {height: 6, borderRadius: 3, overflow: 'hidden'},
  fill: {height: '100%'},
});
