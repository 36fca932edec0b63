import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import strings from 'localization/strings';
import {
  openedFilesCleared,
  selectIncomingBundle,
  signInPromptAccepted,
} from 'store/incomingBundle/slice';
import {matterClosed} from 'store/matter/slice';
import {selectIsGuest} from 'store/workspace/slice';

export function SignInToImportDialog() {
  const dispatch = useDispatch();
  const {uris, isSignInPromptDismissed} = useSelector(selectIncomingBundle);
  const isGuest = useSelector(selectIsGuest);
  if (!isGuest || uris.length === 0 || isSignInPromptDismissed) {
    return null;
  }
  return (
    <ConfirmDialog
      confirmLabel={strings.bundleImport.signIn}
      message={strings.bundleImport.signInMessage}
      onCancel={() => dispatch(openedFilesCleared())}
      onConfirm={() => {
        dispatch(signInPromptAccepted());
        dispatch(matterClosed());
      }}
      title={strings.bundleImport.signInTitle}
    />
  );
}
