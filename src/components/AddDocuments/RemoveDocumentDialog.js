import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import strings from 'localization/strings';
import {removalAnswered, selectLateDocuments} from 'store/lateDocuments/slice';

export function RemoveDocumentDialog() {
  const dispatch = useDispatch();
  const {removal} = useSelector(selectLateDocuments);
  return (
    removal && (
      <ConfirmDialog
        confirmLabel={strings.lateDocuments.remove}
        isDestructive
        message={strings.lateDocuments.removeMessage}
        onCancel={() => dispatch(removalAnswered(false))}
        onConfirm={() => dispatch(removalAnswered(true))}
        title={strings.lateDocuments.removeTitle(removal)}
      />
    )
  );
}
