import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import strings from 'localization/strings';
import {selectSharingProposal} from 'store/sync/selectors';
import {sharingConfirmed, sharingDeclined} from 'store/sync/slice';

/** Says what will be sent, before sharing starts. */
export function SharingDialog() {
  const dispatch = useDispatch();
  const proposal = useSelector(selectSharingProposal);
  if (!proposal) {
    return null;
  }
  const {matter, localWork} = proposal;
  return (
    <ConfirmDialog
      confirmLabel={strings.sharing.confirm}
      message={strings.sharing.confirmMessage}
      onCancel={() => dispatch(sharingDeclined())}
      onConfirm={() => dispatch(sharingConfirmed())}
      overline={matter.title}
      title={strings.sharing.confirmTitle}>
      <Banner
        icon={CloudUpload}
        message={strings.sharing.earlierWork(localWork)}
        tone="info"
      />
      {matter.encrypted && (
        <Banner
          icon={ShieldCheck}
          message={strings.sharing.encrypted}
          tone="success"
        />
      )}
    </ConfirmDialog>
  );
}
