import {Touchable} from 'common/Touchable/Touchable';
import styles from './styles';

/** A row of a panel's list, tinted while it is the one open in the Viewer. */
export function ListRow({isSelected = false, style, ...touchableProps}) {
  return (
    <Touchable
      accessibilityState={{selected: isSelected}}
      aria-current={isSelected}
      style={[styles.row, isSelected && styles.selectedRow, style]}
      {...touchableProps}
    />
  );
}
