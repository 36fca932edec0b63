import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from 'common/Banner/Banner';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import strings from 'localization/strings';
import {
  deletionClosed,
  deletionConfirmed,
  selectDeletion,
} from 'store/matters/slice';

function LocalWorkBanner({localWork}) {
  return Object.values(localWork).some(count => count > 0) ? (
    <Banner
      icon={TriangleAlert}
      message={strings.matters.localWork(localWork)}
      tone="warning"
    />
  ) : (
    <Banner icon={ShieldCheck} message={strings.matters.noLocalWork} />
  );
}

export function DeleteMatterDialog() {
  const dispatch = useDispatch();
  const deletion = useSelector(selectDeletion);
  if (!deletion) {
    return null;
  }
  const {matter, localWork, isDeleting} = deletion;
  const closeDialog = () => dispatch(deletionClosed());
  return (
    <Dialog
      actions={
        <>
          <Button
            isDisabled={isDeleting}
            label={strings.common.cancel}
            onPress={closeDialog}
          />
          <Button
            isLoading={isDeleting}
            label={strings.common.delete}
            onPress={() => dispatch(deletionConfirmed())}
            variant="danger"
          />
        </>
      }
      message={strings.matters.deleteMessage(matter)}
      onDismiss={isDeleting ? undefined : closeDialog}
      title={strings.matters.deleteTitle}>
      {matter.source !== 'sample' && <LocalWorkBanner localWork={localWork} />}
    </Dialog>
  );
}
