import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FolderClosed from 'lucide-react-native/icons/folder-closed';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {Touchable} from 'common/Touchable/Touchable';
import {LockSwitch} from 'components/Lock/LockSwitch';
import {RecognizedTextRow} from 'components/Ocr/RecognizedTextRow';
import {SharingSwitch} from 'components/Sharing/SharingSwitch';
import {formatByteSize} from 'localization/format';
import strings from 'localization/strings';
import {matterDeleteRequested} from 'store/matters/slice';
import {colors} from 'theme/colors';
import {SettingsCard, SettingsDivider, SettingsRow} from './SettingsCard';
import styles from './styles';

function StorageRow({matter}) {
  const dispatch = useDispatch();
  return (
    <SettingsRow
      description={strings.settings.matterSize(
        formatByteSize(matter.sizeBytes),
      )}
      title={strings.settings.storage}>
      <Button
        icon={Trash}
        label={strings.matters.delete}
        onPress={() => dispatch(matterDeleteRequested(matter.id))}
      />
    </SettingsRow>
  );
}

/** One matter's card, which expands to show its settings. */
export function MatterSettings({matter, isInitiallyExpanded}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <SettingsCard label={matter.title}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}>
        <View style={styles.rowText}>
          <SettingsRow
            description={strings.matters.contents(matter)}
            icon={matter.locked ? Lock : FolderClosed}
            title={matter.title}
          />
        </View>
        <Icon
          color={colors.secondaryText}
          icon={isExpanded ? ChevronUp : ChevronDown}
        />
      </Touchable>
      {isExpanded && (
        <>
          <SettingsDivider />
          <LockSwitch matter={matter} />
          <SharingSwitch matter={matter} />
          <RecognizedTextRow matter={matter} />
          <StorageRow matter={matter} />
        </>
      )}
    </SettingsCard>
  );
}
