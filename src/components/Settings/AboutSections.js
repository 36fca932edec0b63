import {useNavigation} from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {Routes} from 'navigation/routes';
import {
  SettingsButtonRow,
  SettingsCard,
  SettingsDivider,
  SettingsRow,
  SettingsSection,
} from './SettingsCard';

export function PrivacySection() {
  const {privacy} = strings.settings;
  return (
    <SettingsSection title={privacy.title}>
      <SettingsCard label={privacy.title}>
        <SettingsRow icon={ShieldCheck} {...privacy.tablet} />
        <SettingsDivider />
        <SettingsRow icon={Server} {...privacy.server} />
        <SettingsDivider />
        <SettingsRow icon={Bug} {...privacy.crashes} />
      </SettingsCard>
    </SettingsSection>
  );
}

export function AboutSection() {
  const navigation = useNavigation();
  const {device} = useServices();
  return (
    <SettingsSection title={strings.settings.about}>
      <SettingsCard label={strings.settings.about}>
        <SettingsRow
          description={strings.settings.version(device.appVersion)}
          icon={Info}
          title={strings.common.appName}
        />
        <SettingsDivider />
        <SettingsButtonRow
          aria-label={strings.settings.notices}
          chevronIcon={ChevronRight}
          description={strings.settings.noticesSummary}
          icon={ScrollText}
          onPress={() => navigation.navigate(Routes.NOTICES)}
          title={strings.settings.notices}
        />
      </SettingsCard>
    </SettingsSection>
  );
}
