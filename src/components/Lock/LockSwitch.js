import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectCanChangeLock} from 'store/lock/selectors';
import {lockChangeRequested} from 'store/lock/slice';
import {colors} from 'theme/colors';

/** The lock toggle of Settings. The explanation is outside the row, which is dimmed when disabled. */
export function LockSwitch({matter}) {
  const dispatch = useDispatch();
  const canChange = useSelector(state => selectCanChangeLock(state, matter));
  return (
    <View>
      <SwitchRow
        description={canChange ? strings.lock.switchHelp : undefined}
        isDisabled={!canChange}
        label={strings.lock.switchLabel}
        onChange={isLocked =>
          dispatch(lockChangeRequested({matterId: matter.id, isLocked}))
        }
        value={matter.locked}
      />
      {!canChange && (
        <Text color={colors.secondaryText} variant="caption">
          {strings.lock.notEnrolled}
        </Text>
      )}
    </View>
  );
}
