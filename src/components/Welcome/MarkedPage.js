import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import {Text as NativeText, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {colors} from 'theme/colors';
import styles from './markedPageStyles';

const INK_CIRCLE =
  'M38 4C20 3 3 7 2 14c-1 8 20 12 46 12s45-5 45-12C93 6 72 2 48 2 33 2 20 3 12 6';

function PageText({style, ...textProps}) {
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

/** An illustration: the page that "C-41, 3" opens, with a highlight and a circle in ink. */
export function MarkedPage({isExcerpt}) {
  const text = strings.account.illustration;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.page, isExcerpt && styles.excerpt]}>
        <PageText style={styles.heading}>{text.heading}</PageText>
        <PageText>{text.firstParagraph}</PageText>
        <PageText>
          {text.beforeHighlight}
          <NativeText style={styles.highlight}>{text.highlight}</NativeText>
          {text.afterHighlight}
        </PageText>
        <View>
          <PageText adjustsFontSizeToFit numberOfLines={1}>
            {text.beforeCircle}
          </PageText>
          <View>
            <PageText>{text.fromCircle}</PageText>
            <Svg height={28} style={styles.circle} width={95}>
              <Path
                d={INK_CIRCLE}
                fill="none"
                stroke={colors.error}
                strokeLinecap="round"
                strokeWidth={1.6}
              />
            </Svg>
          </View>
        </View>
      </View>
      <View style={styles.goTo}>
        <Icon color={colors.white} icon={CornerDownRight} size={18} />
        <Text allowFontScaling={false} color={colors.white} weight="medium">
          {text.goTo}
        </Text>
      </View>
    </View>
  );
}
