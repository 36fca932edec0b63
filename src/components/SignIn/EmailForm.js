import Mail from 'lucide-react-native/icons/mail';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {TextField} from 'common/TextField/TextField';
import {parseEmail} from 'domain/account';
import {useRequest} from 'hooks/useRequest';
import {useServices} from 'hooks/useServices';
import {ApiError, ApiErrorCode} from 'http/apiError';
import {describeApiError} from 'localization/describeApiError';
import strings from 'localization/strings';
import {RequestErrorBanner} from './RequestErrorBanner';
import styles from './styles';

/** The first step of signing in. `onCodeSent` gets the address in its normal form. */
export function EmailForm({
  serverUrl,
  emailText,
  onChangeText,
  onServerMissing,
  onCodeSent,
}) {
  const {backend} = useServices();

  async function requestCode() {
    const email = parseEmail(emailText);
    if (!email) {
      throw new ApiError(ApiErrorCode.INVALID_EMAIL, 'emailText is malformed');
    }
    await backend.requestCode(serverUrl, {email});
    return email;
  }

  const {mutate, reset, error, isPending} = useRequest(requestCode, {
    onSuccess: email => onCodeSent(email),
  });

  function submitEmail() {
    if (!serverUrl) {
      onServerMissing();
    } else if (!isPending) {
      mutate();
    }
  }

  const isFieldError = error?.code === ApiErrorCode.INVALID_EMAIL;
  return (
    <View style={styles.form}>
      <TextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        error={isFieldError && describeApiError(error)}
        icon={Mail}
        inputMode="email"
        inputStyle={styles.emailInput}
        label={strings.account.email}
        onChangeText={text => {
          onChangeText(text);
          if (error) {
            reset();
          }
        }}
        onSubmitEditing={submitEmail}
        placeholder={strings.account.emailPlaceholder}
        value={emailText}
      />
      {error && !isFieldError && <RequestErrorBanner error={error} />}
      <Button
        isLoading={isPending}
        label={strings.account.sendCode}
        onPress={submitEmail}
        style={styles.button}
        variant="accent"
      />
    </View>
  );
}
