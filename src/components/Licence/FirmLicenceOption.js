import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {TextField} from 'common/TextField/TextField';
import {useRequest} from 'hooks/useRequest';
import {useBackendMethod} from 'hooks/useServerQuery';
import {describeApiError} from 'localization/describeApiError';
import strings from 'localization/strings';
import {licenceReceived} from 'store/licence/slice';
import styles from './styles';

const MAX_KEY_LENGTH = 100;

/** Takes a seat of a firm licence. `onLicensed` gets the message to show. */
export function FirmLicenceOption({isOnlyOption, onLicensed}) {
  const dispatch = useDispatch();
  const [key, setKey] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const request = useRequest(useBackendMethod('redeemLicenceKey'), {
    onSuccess(licence) {
      dispatch(licenceReceived(licence));
      onLicensed(strings.licence.firmActive);
    },
    onError: error => setErrorMessage(describeApiError(error)),
  });

  function redeemKey() {
    const isMissing = key.trim() === '';
    setErrorMessage(isMissing ? strings.licence.keyMissing : null);
    if (!isMissing) {
      request.mutate({key: key.trim()});
    }
  }

  return (
    <View style={styles.option}>
      <Text role="heading" variant="heading">
        {strings.licence.firmTitle}
      </Text>
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        error={errorMessage}
        icon={KeyRound}
        label={strings.licence.key}
        maxLength={MAX_KEY_LENGTH}
        onChangeText={text => {
          setKey(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={redeemKey}
        placeholder={strings.licence.keyPlaceholder}
        value={key}
      />
      <Button
        isLoading={request.isPending}
        label={strings.licence.redeem}
        onPress={redeemKey}
        variant={isOnlyOption ? 'accent' : 'outline'}
      />
    </View>
  );
}
