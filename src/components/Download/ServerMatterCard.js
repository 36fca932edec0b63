import Check from 'lucide-react-native/icons/check';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import FolderClosed from 'lucide-react-native/icons/folder-closed';
import FolderKey from 'lucide-react-native/icons/folder-key';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge} from 'common/Badge/Badge';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {MatterStatus} from 'components/Matters/MatterStatus';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {selectDownload} from 'store/download/slice';
import {selectMatters} from 'store/matters/slice';
import {SyncErrorCode} from 'store/sync/errors';
import {selectSyncProblem} from 'store/sync/selectors';
import {colors} from 'theme/colors';
import {DownloadActions} from './DownloadActions';
import {DownloadProgress} from './DownloadProgress';
import styles from './styles';

function StoredMatterStatus({storedMatter, serverMatter}) {
  return storedMatter.revision < serverMatter.revision ? (
    <MatterStatus
      color={colors.info}
      icon={CircleArrowDown}
      text={strings.download.storedRevision(storedMatter.revision)}
    />
  ) : (
    <MatterStatus
      color={colors.success}
      icon={Check}
      text={strings.download.onTablet}
    />
  );
}

export function ServerMatterCard({serverMatter, canDownload}) {
  const {id, title, caseNumber, encrypted} = serverMatter;
  const {isNarrow} = useWindowLayout();
  const download = useSelector(state => selectDownload(state, id));
  const storedMatter = useSelector(selectMatters).find(
    matter => matter.id === id,
  );
  const syncProblem = useSelector(state => selectSyncProblem(state, id));
  const actions = (
    <DownloadActions
      canDownload={canDownload}
      download={download}
      isKeyMissing={syncProblem === SyncErrorCode.KEY_MISSING}
      serverMatter={serverMatter}
      storedMatter={storedMatter}
    />
  );
  return (
    <View aria-label={title} role="listitem" style={styles.card}>
      <View style={styles.summary}>
        {!isNarrow && (
          <View style={styles.iconTile}>
            <Icon
              color={colors.navy}
              icon={encrypted ? FolderKey : FolderClosed}
              size={24}
            />
          </View>
        )}
        <View style={styles.description}>
          <Text numberOfLines={4} variant="heading">
            {title}
          </Text>
          <View style={styles.details}>
            {caseNumber !== '' && (
              <Badge style={styles.badge} text={caseNumber} />
            )}
            {encrypted && (
              <Badge text={strings.download.encrypted} tone="info" />
            )}
            <Text color={colors.secondaryText} style={styles.detailsText}>
              {strings.download.details(serverMatter)}
            </Text>
          </View>
        </View>
        {!isNarrow && actions}
      </View>
      {(download || storedMatter) && (
        <View style={styles.footer}>
          {download ? (
            <DownloadProgress download={download} />
          ) : (
            <StoredMatterStatus
              serverMatter={serverMatter}
              storedMatter={storedMatter}
            />
          )}
        </View>
      )}
      {isNarrow && actions}
    </View>
  );
}
