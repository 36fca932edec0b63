import {View} from 'react-native';
import Logo from 'assets/logo.svg';
import {Text} from 'common/Text/Text';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import {MarkedPage} from './MarkedPage';
import styles, {HERO_FRACTION, HERO_PADDING, PITCH_END} from './styles';

// The width of MarkedPage with the margin at its right, in each layout.
const PAGE_WIDTH_BESIDE_PITCH = 630;
const PAGE_WIDTH_BELOW_PITCH = 593;

/** The navy half of Welcome: beside the form in landscape, above it otherwise. */
export function Hero() {
  const {width, isCompact, isNarrow} = useWindowLayout();
  const pageScale = isCompact
    ? (width - PITCH_END) / PAGE_WIDTH_BESIDE_PITCH
    : Math.min(
        1,
        (width * HERO_FRACTION - HERO_PADDING) / PAGE_WIDTH_BELOW_PITCH,
      );
  return (
    <View
      style={[
        styles.hero,
        isCompact ? styles.heroAbove : styles.heroBeside,
        isNarrow && styles.narrowHero,
      ]}>
      <View style={styles.brand}>
        <View aria-hidden>
          <Logo height={44} width={44} />
        </View>
        <Text color={colors.white} style={styles.brandName} variant="title">
          {strings.common.appName}
        </Text>
      </View>
      <View style={[styles.pitch, isNarrow && styles.narrowPitch]}>
        <Text
          color={colors.white}
          maxFontSizeMultiplier={1}
          style={!isNarrow && styles.headline}
          variant="display">
          {strings.account.headline}
        </Text>
        <Text color={colors.textOnNavy} variant="heading" weight="regular">
          {strings.account.introduction}
        </Text>
      </View>
      {!isNarrow && (
        <View
          style={[
            isCompact ? styles.pageBesidePitch : styles.pageBelowPitch,
            {transform: [{scale: pageScale}]},
          ]}>
          <MarkedPage isExcerpt={isCompact} />
        </View>
      )}
    </View>
  );
}
