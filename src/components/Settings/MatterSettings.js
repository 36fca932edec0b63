import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import FolderClosed from 'lucide-react-native/icons/folder-closed';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {LockSwitch} from 'components/Lock/LockSwitch';
import {RecognizedTextRow} from 'components/Ocr/RecognizedTextRow';
import {SharingSwitch} from 'components/Sharing/SharingSwitch';
import {formatByteSize} from 'localization/format';
import strings from 'localization/strings';
import {matterDeleteRequested} from 'store/matters/slice';
import {
  SettingsButtonRow,
  SettingsCard,
  SettingsDivider,
  SettingsRow,
} from './SettingsCard';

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
        variant="dangerOutline"
      />
    </SettingsRow>
  );
}

/** One matter's card, which expands to show its settings. */
export function MatterSettings({matter, isInitiallyExpanded}) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <SettingsCard label={matter.title}>
      <SettingsButtonRow
        aria-expanded={isExpanded}
        chevronIcon={isExpanded ? ChevronUp : ChevronDown}
        description={strings.matters.contents(matter)}
        icon={matter.locked ? Lock : FolderClosed}
        onPress={() => setIsExpanded(!isExpanded)}
        title={matter.title}
      />
      {isExpanded && (
        <>
          <SettingsDivider />
          <LockSwitch matter={matter} />
          <SettingsDivider />
          {matter.source !== 'sample' && (
            <>
              <SharingSwitch matter={matter} />
              <SettingsDivider />
            </>
          )}
          <RecognizedTextRow matter={matter} />
          <SettingsDivider />
          <StorageRow matter={matter} />
        </>
      )}
    </SettingsCard>
  );
}
