import LogIn from 'lucide-react-native/icons/log-in';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import strings from 'localization/strings';
import {selectNeedsSignIn} from 'store/account/selectors';
import {accountDialogOpened} from 'store/account/slice';

/** Appears after the server has rejected the token. */
export function SignInNeededBanner() {
  const dispatch = useDispatch();
  const needsSignIn = useSelector(selectNeedsSignIn);
  return (
    needsSignIn && (
      <Banner
        actionLabel={strings.account.signInAgain}
        icon={LogIn}
        message={strings.account.signInNeeded}
        onAction={() => dispatch(accountDialogOpened('signInAgain'))}
        tone="warning"
      />
    )
  );
}
