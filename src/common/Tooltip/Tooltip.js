import {View} from 'react-native';
import {Overlay} from 'common/Overlay/Overlay';
import {useAnchoredPosition} from 'common/Popover/useAnchoredPosition';
import {Text} from 'common/Text/Text';
import {colors} from 'theme/colors';
import styles from './styles';

export function Tooltip({anchorRef, text}) {
  const position = useAnchoredPosition(anchorRef);
  return (
    position && (
      <Overlay>
        <View role="tooltip" style={[styles.tooltip, position]}>
          <Text color={colors.white} variant="caption" weight="medium">
            {text}
          </Text>
        </View>
      </Overlay>
    )
  );
}
