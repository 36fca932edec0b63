import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {SwitchRow} from 'common/SwitchRow/SwitchRow';
import {Text} from 'common/Text/Text';
import strings from 'localization/strings';
import {selectLastSyncedAt, selectSyncingMatterIds} from 'store/sync/selectors';
import {sharingChangeRequested, syncRequested} from 'store/sync/slice';
import {colors} from 'theme/colors';
import styles from './styles';
import {SyncProblem, SyncStatus} from './SyncStatus';

function SyncDetails({matter}) {
  const dispatch = useDispatch();
  const lastSyncedAt = useSelector(state => selectLastSyncedAt(state, matter));
  const canSync = useSelector(selectSyncingMatterIds).includes(matter.id);
  return (
    <View style={styles.details}>
      <View role="status" style={styles.detailsText}>
        <SyncStatus matter={matter} />
        <SyncProblem matter={matter} />
        {lastSyncedAt !== null && (
          <Text color={colors.secondaryText} variant="caption">
            {strings.sharing.lastSynced(lastSyncedAt)}
          </Text>
        )}
      </View>
      <Button
        icon={RefreshCw}
        isDisabled={!canSync}
        label={strings.sharing.syncNow}
        onPress={() => dispatch(syncRequested(matter.id))}
      />
    </View>
  );
}

/** The sharing toggle of Settings, with the sync state while it is on. */
export function SharingSwitch({matter}) {
  const dispatch = useDispatch();
  return (
    <View style={styles.setting}>
      <SwitchRow
        description={strings.sharing.switchHelp}
        label={strings.sharing.switchLabel}
        onChange={isEnabled =>
          dispatch(sharingChangeRequested({matterId: matter.id, isEnabled}))
        }
        value={matter.sharingEnabled}
      />
      {matter.sharingEnabled && <SyncDetails matter={matter} />}
    </View>
  );
}
