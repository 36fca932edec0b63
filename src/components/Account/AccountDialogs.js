import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import strings from 'localization/strings';
import {selectAccountDialog} from 'store/account/selectors';
import {accountDialogClosed} from 'store/account/slice';
import {sampleImportRequested} from 'store/bundleImport/slice';
import {SignInAgainDialog} from './SignInAgainDialog';

function SampleOfferDialog({onClose}) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      cancelLabel={strings.account.removeSample}
      confirmLabel={strings.account.keepSample}
      message={strings.account.sampleOffer}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        dispatch(sampleImportRequested());
      }}
      onDismiss={undefined}
      title={strings.account.sampleOfferTitle}
    />
  );
}

const DIALOGS = {
  sampleOffer: SampleOfferDialog,
  signInAgain: SignInAgainDialog,
};

export function AccountDialogs() {
  const dispatch = useDispatch();
  const OpenDialog = DIALOGS[useSelector(selectAccountDialog)];
  return (
    OpenDialog && <OpenDialog onClose={() => dispatch(accountDialogClosed())} />
  );
}
