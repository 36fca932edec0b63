import {View} from 'react-native';
import {Text} from 'common/Text/Text';
import {formatDuration} from 'domain/clock';
import styles from './styles';

const DIGIT_WIDTH_EM = 0.64;
const COLON_WIDTH_EM = 0.3;

/** Poppins has no tabular figures, so each character gets a cell of fixed width. */
export function ClockDigits({seconds, fontSize, color}) {
  const text = formatDuration(seconds);
  return (
    <View accessible aria-label={text} role="timer" style={styles.digits}>
      {[...text].map((character, index) => (
        <Text
          allowFontScaling={false}
          color={color}
          key={index}
          style={[
            styles.digit,
            {
              fontSize,
              lineHeight: fontSize * 1.3,
              minWidth:
                fontSize *
                (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
            },
          ]}
          weight="semibold">
          {character}
        </Text>
      ))}
    </View>
  );
}
