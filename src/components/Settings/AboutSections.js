import {useNavigation} from '@react-navigation/native';
import Bug from 'lucide-react-native/icons/bug';
import Info from 'lucide-react-native/icons/info';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {Button} from 'common/Button/Button';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {Routes} from 'navigation/routes';
import {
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
          title={strings.common.appName}>
          <Button
            label={strings.settings.notices}
            onPress={() => navigation.navigate(Routes.NOTICES)}
          />
        </SettingsRow>
      </SettingsCard>
    </SettingsSection>
  );
}
