import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {TextField} from 'common/TextField/TextField';
import strings from 'localization/strings';
import {importCancelled, passphraseSubmitted} from 'store/bundleImport/slice';

const text = strings.bundleImport;

export function PassphraseDialog({fileName, passphraseState}) {
  const dispatch = useDispatch();
  const [passphrase, setPassphrase] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const isChecking = passphraseState === 'checking';

  function submitPassphrase() {
    if (passphrase !== '' && !isChecking) {
      dispatch(passphraseSubmitted(passphrase));
    }
  }

  return (
    <Dialog
      actions={
        <>
          <Button
            label={strings.common.cancel}
            onPress={() => dispatch(importCancelled())}
          />
          <Button
            isDisabled={passphrase === ''}
            isLoading={isChecking}
            label={text.unlock}
            onPress={submitPassphrase}
            variant="accent"
          />
        </>
      }
      message={text.passphraseMessage}
      overline={fileName}
      title={text.passphraseTitle}>
      <TextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        button={{
          icon: isVisible ? EyeOff : Eye,
          label: isVisible ? text.hidePassphrase : text.showPassphrase,
          onPress: () => setIsVisible(!isVisible),
        }}
        error={passphraseState === 'wrong' && text.wrongPassphrase}
        icon={KeyRound}
        label={text.passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
        returnKeyType="go"
        secureTextEntry={!isVisible}
        spellCheck={false}
        submitBehavior="submit"
        value={passphrase}
      />
    </Dialog>
  );
}
