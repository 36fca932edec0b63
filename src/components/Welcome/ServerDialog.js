import Server from 'lucide-react-native/icons/server';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {TextField} from 'common/TextField/TextField';
import {parseServerUrl} from 'domain/account';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {selectServerUrl} from 'store/account/selectors';
import {serverUrlChanged} from 'store/account/slice';

export function ServerDialog({onClose}) {
  const dispatch = useDispatch();
  const {config} = useServices();
  const currentUrl = useSelector(selectServerUrl);
  const [address, setAddress] = useState(currentUrl ?? '');
  const [errorName, setErrorName] = useState(null);

  function changeAddress(text) {
    setAddress(text);
    setErrorName(null);
  }

  function saveAddress() {
    const {serverUrl, error} = parseServerUrl(address, config);
    if (error) {
      setErrorName(error);
      return;
    }
    dispatch(serverUrlChanged(serverUrl));
    onClose();
  }

  const canUseDefault =
    Boolean(config.defaultServerUrl) && address !== config.defaultServerUrl;
  return (
    <Dialog
      actions={
        <>
          {canUseDefault && (
            <Button
              label={strings.account.useDefaultServer}
              onPress={() => changeAddress(config.defaultServerUrl)}
              variant="plain"
            />
          )}
          <Button label={strings.common.cancel} onPress={onClose} />
          <Button
            label={strings.common.save}
            onPress={saveAddress}
            variant="accent"
          />
        </>
      }
      message={strings.account.serverHelp}
      title={strings.account.firmServer}>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        error={strings.account.serverErrors[errorName]}
        icon={Server}
        inputMode="url"
        label={strings.account.serverAddress}
        onChangeText={changeAddress}
        onSubmitEditing={saveAddress}
        placeholder={strings.account.serverPlaceholder}
        value={address}
      />
    </Dialog>
  );
}
