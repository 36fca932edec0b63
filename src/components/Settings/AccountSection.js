import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {describeLicence} from 'localization/describeLicence';
import {formatDate} from 'localization/format';
import strings from 'localization/strings';
import {selectAccount} from 'store/account/selectors';
import {signOutRequested} from 'store/account/slice';
import {selectLicence, selectLicenceRecord} from 'store/licence/selectors';
import {licenceOptionsOpened} from 'store/licence/slice';
import {
  SettingsCard,
  SettingsDivider,
  SettingsRow,
  SettingsSection,
} from './SettingsCard';

function AccountRow({account}) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SettingsRow
      description={strings.settings.server(account.serverUrl)}
      icon={UserRound}
      title={account.email}>
      <Button
        icon={LogOut}
        label={strings.settings.signOut}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={strings.settings.signOut}
          message={strings.settings.signOutHelp}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            dispatch(signOutRequested());
          }}
          title={strings.settings.signOutTitle}
        />
      )}
    </SettingsRow>
  );
}

function LicenceRow() {
  const dispatch = useDispatch();
  const record = useSelector(selectLicenceRecord);
  const licence = useSelector(selectLicence);
  if (!licence) {
    return (
      <SettingsRow
        description={strings.settings.licenceUnknown}
        icon={KeyRound}
        title={strings.settings.licence}
      />
    );
  }
  const lastCheck = strings.settings.lastChecked(formatDate(record.checkedAt));
  const isAddon = licence.type === 'addon';
  const status = describeLicence(record);
  return (
    <SettingsRow
      description={isAddon ? status : `${status}\n${lastCheck}`}
      icon={KeyRound}
      title={strings.licence.types[licence.type]}>
      <Button
        label={strings.licence.options}
        onPress={() => dispatch(licenceOptionsOpened())}
        variant={licence.type === 'none' ? 'accent' : 'outline'}
      />
    </SettingsRow>
  );
}

export function AccountSection() {
  const account = useSelector(selectAccount);
  return (
    <SettingsSection title={strings.settings.account}>
      <SettingsCard label={strings.settings.account}>
        {account && <AccountRow account={account} />}
        <SettingsDivider />
        <LicenceRow />
      </SettingsCard>
    </SettingsSection>
  );
}
