import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {CODE_LENGTH} from 'domain/account';
import {useCountdown} from 'hooks/useCountdown';
import {useRequest} from 'hooks/useRequest';
import {useServices} from 'hooks/useServices';
import {ApiErrorCode} from 'http/apiError';
import strings from 'localization/strings';
import {codeVerified} from 'store/account/slice';
import {colors} from 'theme/colors';
import {CodeInput} from './CodeInput';
import {RequestErrorBanner} from './RequestErrorBanner';
import styles from './styles';

const RESEND_DELAY_SECONDS = 30;

/** The second step of signing in, after a code was sent to `email`. */
export function CodeForm({serverUrl, email}) {
  const dispatch = useDispatch();
  const {backend} = useServices();
  const [code, setCode] = useState('');
  const [resendSeconds, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  const verification = useRequest(
    typedCode => backend.verifyCode(serverUrl, {email, code: typedCode}),
    {
      onSuccess: response => dispatch(codeVerified({serverUrl, ...response})),
      onError: error => error.code === ApiErrorCode.INVALID_CODE && setCode(''),
    },
  );
  const resending = useRequest(() => backend.requestCode(serverUrl, {email}), {
    onSuccess() {
      verification.reset();
      setCode('');
      restartCountdown();
    },
  });

  function verifyCode(typedCode) {
    if (typedCode.length === CODE_LENGTH && !verification.isPending) {
      resending.reset();
      verification.mutate(typedCode);
    }
  }

  function changeCode(typedCode) {
    setCode(typedCode);
    if (typedCode !== code) {
      verifyCode(typedCode);
    }
  }

  const error = resending.error ?? verification.error;
  const errorCode = verification.error?.code;
  const isBlocked = errorCode === ApiErrorCode.TOO_MANY_ATTEMPTS;
  const mustWaitToResend = resendSeconds > 0 && !isBlocked;
  return (
    <View style={styles.form}>
      <CodeInput
        code={code}
        isDisabled={isBlocked}
        isInvalid={errorCode === ApiErrorCode.INVALID_CODE && code === ''}
        onChange={changeCode}
        onSubmit={() => verifyCode(code)}
      />
      {error && <RequestErrorBanner error={error} />}
      {resending.isSuccess && (
        <Banner
          icon={MailCheck}
          message={strings.account.codeResent}
          tone="success"
        />
      )}
      {!isBlocked && (
        <Button
          isDisabled={code.length < CODE_LENGTH}
          isLoading={verification.isPending}
          label={strings.account.signIn}
          onPress={() => verifyCode(code)}
          style={styles.button}
          variant="accent"
        />
      )}
      {mustWaitToResend ? (
        <View style={[styles.button, styles.countdown]}>
          <Text color={colors.secondaryText}>
            {strings.account.resendIn(resendSeconds)}
          </Text>
        </View>
      ) : (
        <Button
          isLoading={resending.isPending}
          label={strings.account.resend}
          onPress={() => resending.mutate()}
          style={styles.button}
          variant={isBlocked ? 'accent' : 'outline'}
        />
      )}
    </View>
  );
}
