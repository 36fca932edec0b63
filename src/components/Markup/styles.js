import {StyleSheet} from 'react-native';

import {colors} from 'theme/colors';

export const AVATAR_SIZE = 24;

const createCircle = (size, backgroundColor) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
});

export default StyleSheet.create({
  avatar: createCircle(AVATAR_SIZE, colors.info),
  hiddenBadge: {backgroundColor: colors.secondaryText},
  marginLabel: {position: 'absolute', top: 0, left: 0, zIndex: 1},
  exhibitMarkers: {gap: 4},
  pageMarker: createCircle(18, colors.navy),
});
