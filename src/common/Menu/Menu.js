import {View} from 'react-native';
import {Icon} from 'common/Icon/Icon';
import {Popover} from 'common/Popover/Popover';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {colors} from 'theme/colors';
import styles from './styles';

/**
 * @typedef {object} MenuItem
 * @property {string} label
 * @property {Function} onPress
 * @property {Function} [icon]
 * @property {string} [description]
 * @property {boolean} [isDestructive]
 * @property {boolean} [isDisabled]
 */

/** Lists `items` ({@link MenuItem}; falsy entries are skipped) beside `anchorRef`. Mount it to show it. */
export function Menu({anchorRef, label, items, onClose}) {
  return (
    <Popover anchorRef={anchorRef} label={label} onClose={onClose}>
      <View aria-label={label} role="menu">
        {items.filter(Boolean).map((item, index) => {
          const color = item.isDestructive ? colors.error : colors.text;
          return (
            <Touchable
              isDisabled={item.isDisabled}
              key={index}
              onPress={() => {
                onClose();
                item.onPress();
              }}
              role="menuitem"
              style={styles.item}>
              {item.icon && <Icon color={color} icon={item.icon} size={18} />}
              <View style={styles.itemText}>
                <Text color={color}>{item.label}</Text>
                {item.description && (
                  <Text color={colors.secondaryText} variant="caption">
                    {item.description}
                  </Text>
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Popover>
  );
}
