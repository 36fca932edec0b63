import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {colors} from 'theme/colors';
import styles from './styles';

export function RailItem({icon, label, isActive = false, style, onPress}) {
  const color = isActive ? colors.white : colors.textOnNavy;
  return (
    <Touchable
      accessibilityState={{selected: isActive}}
      aria-current={isActive}
      aria-label={label}
      onPress={onPress}
      style={[styles.item, isActive && styles.activeItem, style]}>
      <Icon color={color} icon={icon} size={22} />
      <Text
        adjustsFontSizeToFit
        color={color}
        numberOfLines={1}
        variant="footnote">
        {label}
      </Text>
    </Touchable>
  );
}
