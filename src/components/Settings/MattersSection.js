import FolderClosed from 'lucide-react-native/icons/folder-closed';
import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from 'hooks/useServices';
import {formatByteSize} from 'localization/format';
import strings from 'localization/strings';
import {selectMatters, selectMattersStatus} from 'store/matters/slice';
import {MatterSettings} from './MatterSettings';
import {SettingsCard, SettingsRow, SettingsSection} from './SettingsCard';

const EMPTY_ROWS_BY_STATUS = {
  loading: {title: strings.matters.loading},
  failed: {
    title: strings.matters.loadFailedTitle,
    description: strings.settings.loadFailedHelp,
  },
  ready: {
    title: strings.settings.noMatters,
    description: strings.settings.noMattersHelp,
  },
};

function useStorageSummary(matters) {
  const {fileSystem} = useServices();
  const [freeBytes, setFreeBytes] = useState(null);
  const usedBytes = matters.reduce((sum, matter) => sum + matter.sizeBytes, 0);

  useEffect(() => {
    fileSystem.getFreeSpace().then(setFreeBytes, () => setFreeBytes(null));
  }, [fileSystem, usedBytes]);

  return [
    usedBytes > 0 && strings.settings.used(formatByteSize(usedBytes)),
    freeBytes !== null && strings.settings.free(formatByteSize(freeBytes)),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function MattersSection() {
  const matters = useSelector(selectMatters);
  const status = useSelector(selectMattersStatus);
  const summary = useStorageSummary(matters);
  return (
    <SettingsSection summary={summary || null} title={strings.settings.matters}>
      {matters.length === 0 && (
        <SettingsCard>
          <SettingsRow icon={FolderClosed} {...EMPTY_ROWS_BY_STATUS[status]} />
        </SettingsCard>
      )}
      {matters.map((matter, index) => (
        <MatterSettings
          isInitiallyExpanded={index === 0}
          key={matter.id}
          matter={matter}
        />
      ))}
    </SettingsSection>
  );
}
