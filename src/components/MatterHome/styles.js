import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {shadows, sizes} from 'theme/metrics';

export default StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row'},
  content: {flex: 1, backgroundColor: colors.card},
  // Reversed, so that the panel is drawn last and can overlay the Viewer.
  panes: {flex: 1, flexDirection: 'row-reverse'},
  panel: {
    width: sizes.panel,
    maxWidth: '100%',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  overlaidPanel: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    boxShadow: shadows.floating,
  },
  backdrop: {backgroundColor: colors.scrim, opacity: 0.4},
});
