import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {Dialog} from 'common/Dialog/Dialog';
import {SignInNeededBanner} from 'components/Account/SignInNeededBanner';
import {useServices} from 'hooks/useServices';
import {describeLicence} from 'localization/describeLicence';
import strings from 'localization/strings';
import {selectIsLicensed} from 'store/account/selectors';
import {
  selectLicenceDialog,
  selectLicenceRecord,
} from 'store/licence/selectors';
import {licenceDialogClosed} from 'store/licence/slice';
import {selectMatterId} from 'store/matter/selectors';
import {matterClosed} from 'store/matter/slice';
import {toastShown} from 'store/toast/slice';
import {selectIsGuest} from 'store/workspace/slice';
import {AddonOption} from './AddonOption';
import {FirmLicenceOption} from './FirmLicenceOption';
import {LicenceCheck} from './LicenceCheck';

function LicenceOptionsDialog({onClose}) {
  const dispatch = useDispatch();
  const {billing} = useServices();
  const record = useSelector(selectLicenceRecord);
  const isLicensed = useSelector(selectIsLicensed);
  const isMatterOpen = useSelector(selectMatterId) !== null;
  const status = describeLicence(record);
  const canBuy = billing.isAvailable && !record.hasAddon;

  function announceLicence(message) {
    dispatch(toastShown({tone: 'success', message}));
    onClose();
  }

  return (
    <Dialog
      actions={<Button label={strings.common.close} onPress={onClose} />}
      message={
        isLicensed ? status : `${status} ${strings.licence.readOnlyHelp}`
      }
      title={
        isMatterOpen && !isLicensed
          ? strings.licence.readOnlyTitle
          : strings.licence.options
      }>
      {/* Mounting it asks the server now, in case the firm has just renewed. */}
      <LicenceCheck />
      <SignInNeededBanner />
      {canBuy && <AddonOption onLicensed={announceLicence} />}
      <FirmLicenceOption isOnlyOption={!canBuy} onLicensed={announceLicence} />
    </Dialog>
  );
}

function SampleNotice({onClose}) {
  const dispatch = useDispatch();
  const isGuest = useSelector(selectIsGuest);
  return (
    <ConfirmDialog
      cancelLabel={strings.licence.keepReading}
      confirmLabel={
        isGuest ? strings.account.signIn : strings.licence.goToMatters
      }
      message={strings.licence.sampleHelp}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        dispatch(matterClosed());
      }}
      title={strings.licence.sampleTitle}
    />
  );
}

const DIALOGS = {
  licenceOptions: LicenceOptionsDialog,
  sampleNotice: SampleNotice,
};

/** The read-only notices, which a refused edit opens, and the licence options. */
export function LicenceDialogs() {
  const dispatch = useDispatch();
  const OpenDialog = DIALOGS[useSelector(selectLicenceDialog)];
  return (
    OpenDialog && <OpenDialog onClose={() => dispatch(licenceDialogClosed())} />
  );
}
