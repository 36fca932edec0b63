import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/IconButton/IconButton';
import strings from 'localization/strings';
import {selectCanChangeLock} from 'store/lock/selectors';
import {lockChangeRequested} from 'store/lock/slice';
import {colors} from 'theme/colors';
import styles from './styles';

/** The lock toggle of a matter's card. When nothing is enrolled it is dimmed, and a tap explains why. */
export function LockButton({matter}) {
  const dispatch = useDispatch();
  const canChange = useSelector(state => selectCanChangeLock(state, matter));
  return (
    <IconButton
      accessibilityHint={canChange ? undefined : strings.lock.notEnrolled}
      aria-checked={matter.locked}
      color={matter.locked ? colors.text : colors.secondaryText}
      icon={matter.locked ? Lock : LockOpen}
      label={strings.lock.lock(matter.title)}
      onPress={() =>
        dispatch(
          lockChangeRequested({matterId: matter.id, isLocked: !matter.locked}),
        )
      }
      role="switch"
      style={!canChange && styles.unavailable}
    />
  );
}
