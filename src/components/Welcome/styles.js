import {StyleSheet} from 'react-native';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

export const HERO_FRACTION = 0.55;
export const HERO_PADDING = 56;
export const PITCH_END = 464;
const FORM_WIDTH = 378;

export default StyleSheet.create({
  screen: {flex: 1, flexDirection: 'row', backgroundColor: colors.card},
  hero: {
    paddingHorizontal: HERO_PADDING,
    paddingTop: 48,
    backgroundColor: colors.navy,
    overflow: 'hidden',
  },
  heroBeside: {width: `${HERO_FRACTION * 100}%`},
  heroAbove: {paddingBottom: 24},
  narrowHero: {paddingHorizontal: 32, paddingTop: 24, paddingBottom: 0},
  brand: {flexDirection: 'row', alignItems: 'center', gap: 12},
  brandName: {fontSize: 24, lineHeight: 34},
  pitch: {maxWidth: 400, marginTop: 56, marginBottom: 32, gap: 12},
  narrowPitch: {marginTop: 16, marginBottom: 28},
  headline: {fontSize: 40, lineHeight: 48},
  pageBelowPitch: {marginTop: 'auto', transformOrigin: 'left bottom'},
  pageBesidePitch: {
    position: 'absolute',
    bottom: 48,
    left: PITCH_END,
    transformOrigin: 'left bottom',
  },
  pane: {flex: 1},
  paneContent: {flexGrow: 1},
  formFrame: {
    flexGrow: 1,
    padding: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  formColumn: {width: '100%'},
  wideFormColumn: {maxWidth: FORM_WIDTH},
  form: {gap: 24},
  heading: {maxWidth: FORM_WIDTH, gap: 4},
  separator: {flexDirection: 'row', alignItems: 'center', gap: 8},
  rule: {flex: 1, height: 1, backgroundColor: colors.divider},
  sampleButton: {minHeight: 48},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  link: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  linkText: {textDecorationLine: 'underline'},
});
