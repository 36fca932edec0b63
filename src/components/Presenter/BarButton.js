import {Button} from 'common/Button/Button';
import styles from './styles';

export function BarButton({isPrimary = false, ...buttonProps}) {
  return (
    <Button
      style={styles.barButton}
      variant={isPrimary ? 'outline' : 'onDark'}
      {...buttonProps}
    />
  );
}
