import {View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';
import {Icon} from 'common/Icon/Icon';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';
import styles from './styles';

const SHEET = {
  width: 64,
  height: 84,
  rx: 8,
  fill: colors.card,
  stroke: colors.controlBorder,
  strokeWidth: 1.5,
};
const TEXT_LINE = {x: 58, height: 4, rx: 2, fill: colors.controlBorder};

/** Two exhibit pages with `icon` on a tile in front of them. */
export function Illustration({icon, tileColor, scale}) {
  return (
    <View aria-hidden>
      <Svg height={128 * scale} viewBox="0 0 152 128" width={152 * scale}>
        <Circle cx={76} cy={64} fill={colors.pageBackdrop} r={62} />
        <G transform="rotate(-10 64 64)">
          <Rect {...SHEET} x={30} y={26} />
        </G>
        <Rect {...SHEET} x={46} y={20} />
        <Rect {...TEXT_LINE} fill={colors.navy} width={22} y={34} />
        <Rect {...TEXT_LINE} width={40} y={46} />
        <Rect
          fill={colors.textMatch}
          height={10}
          rx={3}
          width={46}
          x={55}
          y={54}
        />
        <Rect {...TEXT_LINE} fill={colors.secondaryText} width={40} y={57} />
        <Rect {...TEXT_LINE} width={34} y={68} />
        <Rect {...TEXT_LINE} width={26} y={79} />
      </Svg>
      <View style={[styles.tile, {backgroundColor: tileColor}]}>
        <Icon color={colors.white} icon={icon} size={sizes.icon * scale} />
      </View>
    </View>
  );
}
