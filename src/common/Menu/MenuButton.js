import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {IconButton} from 'common/IconButton/IconButton';
import {Menu} from './Menu';

/** An icon button that opens a Menu of `items`. */
export function MenuButton({label, items, icon = Ellipsis, ...buttonProps}) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View collapsable={false} ref={anchorRef}>
      <IconButton
        aria-expanded={isOpen}
        icon={icon}
        label={label}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <Menu
          anchorRef={anchorRef}
          items={items}
          label={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
