import Eye from 'lucide-react-native/icons/eye';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Badge} from 'common/Badge/Badge';
import {MenuButton} from 'common/Menu/MenuButton';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {useUpdateAction} from 'components/Download/useUpdateAction';
import {LockButton} from 'components/Lock/LockButton';
import {SyncProblem, SyncStatus} from 'components/Sharing/SyncStatus';
import {useSharingAction} from 'components/Sharing/useSharingAction';
import {formatRecentDate} from 'localization/format';
import strings from 'localization/strings';
import {documentsAddRequested} from 'store/lateDocuments/slice';
import {matterOpenRequested} from 'store/matter/slice';
import {matterDeleteRequested} from 'store/matters/slice';
import {selectLastSyncedAt} from 'store/sync/selectors';
import {colors} from 'theme/colors';
import {MatterStatus} from './MatterStatus';
import styles from './styles';

function CardControls({matter, updateAction}) {
  const dispatch = useDispatch();
  const sharingAction = useSharingAction(matter);
  return (
    <View style={styles.controls}>
      <LockButton matter={matter} />
      <MenuButton
        color={colors.secondaryText}
        items={[
          updateAction,
          sharingAction,
          matter.source !== 'sample' && {
            icon: FilePlus,
            label: strings.lateDocuments.add,
            onPress: () => dispatch(documentsAddRequested(matter.id)),
          },
          {
            icon: Trash,
            label: strings.matters.delete,
            isDestructive: true,
            onPress: () => dispatch(matterDeleteRequested(matter.id)),
          },
        ]}
        label={strings.matters.matterActions(matter.title)}
      />
    </View>
  );
}

function CardFooter({matter}) {
  const lastSyncedAt = useSelector(state => selectLastSyncedAt(state, matter));
  if (matter.source === 'sample') {
    return <MatterStatus icon={Eye} text={strings.matters.readOnly} />;
  }
  return (
    <>
      <SyncStatus matter={matter} />
      <Text color={colors.secondaryText} variant="caption">
        {formatRecentDate(
          (matter.sharingEnabled && lastSyncedAt) || matter.updatedAt,
        )}
      </Text>
    </>
  );
}

/** The controls lie over the card's button, not inside it, so that a screen reader reaches them. */
export function MatterCard({matter}) {
  const dispatch = useDispatch();
  const updateAction = useUpdateAction(matter);
  const badgeText =
    matter.source === 'sample'
      ? strings.matters.sampleBadge
      : matter.caseNumber;
  return (
    <>
      <Touchable
        onPress={() => dispatch(matterOpenRequested({matterId: matter.id}))}
        style={styles.card}>
        <View style={styles.badgeRow}>
          {badgeText !== '' && <Badge style={styles.badge} text={badgeText} />}
        </View>
        <Text numberOfLines={4} style={styles.title} variant="heading">
          {matter.title}
        </Text>
        {updateAction && (
          <Badge
            style={styles.notice}
            text={strings.download.updateAvailable}
            tone="info"
          />
        )}
        <SyncProblem matter={matter} style={styles.problem} />
        <Text color={colors.secondaryText} style={styles.contents}>
          {strings.matters.contents(matter)}
        </Text>
        <View style={styles.footer}>
          <CardFooter matter={matter} />
        </View>
      </Touchable>
      <CardControls matter={matter} updateAction={updateAction} />
    </>
  );
}
