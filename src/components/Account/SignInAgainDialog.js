import {useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {CodeForm} from 'components/SignIn/CodeForm';
import {RequestErrorBanner} from 'components/SignIn/RequestErrorBanner';
import {useRequest} from 'hooks/useRequest';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {selectAccount} from 'store/account/selectors';

export function SignInAgainDialog({onClose}) {
  const {backend} = useServices();
  const {serverUrl, email} = useSelector(selectAccount);
  const request = useRequest(() => backend.requestCode(serverUrl, {email}));
  const isCodeSent = request.isSuccess;
  return (
    <Dialog
      actions={
        <>
          <Button label={strings.common.cancel} onPress={onClose} />
          {!isCodeSent && (
            <Button
              isLoading={request.isPending}
              label={strings.account.sendCode}
              onPress={() => request.mutate()}
              variant="accent"
            />
          )}
        </>
      }
      message={
        isCodeSent
          ? strings.account.codeHelp(email)
          : strings.account.signInAgainHelp(email)
      }
      title={strings.account.signInAgain}>
      {request.error && <RequestErrorBanner error={request.error} />}
      {isCodeSent && <CodeForm email={email} serverUrl={serverUrl} />}
    </Dialog>
  );
}
