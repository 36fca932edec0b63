import {useRef, useState} from 'react';
import buttonStyles, {contentColors} from 'common/Button/styles';
import {Icon} from 'common/Icon/Icon';
import {Tooltip} from 'common/Tooltip/Tooltip';
import {Touchable} from 'common/Touchable/Touchable';
import styles from './styles';

/** A square button that shows `label` while it is long-pressed. It takes Button's variants. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = contentColors[variant],
  style,
  ...touchableProps
}) {
  const buttonRef = useRef(null);
  const [isTooltipVisible, setIsTooltipVisible] = useState(false);
  return (
    <Touchable
      aria-label={label}
      onLongPress={() => setIsTooltipVisible(true)}
      onPressOut={() => setIsTooltipVisible(false)}
      ref={buttonRef}
      style={[styles.button, buttonStyles[variant], style]}
      {...touchableProps}>
      <Icon color={color} icon={icon} />
      {isTooltipVisible && <Tooltip anchorRef={buttonRef} text={label} />}
    </Touchable>
  );
}
