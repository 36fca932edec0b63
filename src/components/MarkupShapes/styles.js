import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  highlightLayer: {mixBlendMode: 'multiply'},
});
