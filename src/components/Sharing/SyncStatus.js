import Check from 'lucide-react-native/icons/check';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Tablet from 'lucide-react-native/icons/tablet';
import {useSelector} from 'react-redux';
import {Text} from 'common/Text/Text';
import {MatterStatus} from 'components/Matters/MatterStatus';
import strings from 'localization/strings';
import {
  selectPendingCount,
  selectSyncProblem,
  selectSyncState,
} from 'store/sync/selectors';
import {colors} from 'theme/colors';

const APPEARANCES_BY_STATE = {
  off: {icon: Tablet},
  offline: {icon: CloudOff},
  refused: {icon: CloudAlert, color: colors.error},
  synced: {icon: Check, color: colors.success},
  syncing: {icon: RefreshCw, color: colors.info},
  waiting: {icon: CloudOff, color: colors.warning},
};

export function SyncStatus({matter}) {
  const syncState = useSelector(state => selectSyncState(state, matter));
  const count = useSelector(state => selectPendingCount(state, matter.id));
  return (
    <MatterStatus
      {...APPEARANCES_BY_STATE[syncState]}
      text={strings.sharing.states[syncState](count)}
    />
  );
}

/** Says why a shared matter does not sync, and what to do. */
export function SyncProblem({matter, style}) {
  const code = useSelector(state => selectSyncProblem(state, matter.id));
  if (!matter.sharingEnabled || !code) {
    return null;
  }
  return (
    <Text style={style} variant="caption">
      {strings.sharing.problems[code] ?? strings.sharing.unexpectedProblem}
    </Text>
  );
}
