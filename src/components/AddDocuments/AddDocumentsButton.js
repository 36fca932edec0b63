import FilePlus from 'lucide-react-native/icons/file-plus';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/IconButton/IconButton';
import strings from 'localization/strings';
import {documentsAddRequested} from 'store/lateDocuments/slice';
import {selectMatterId} from 'store/matter/selectors';

/** Adds PDFs to the open matter. */
export function AddDocumentsButton() {
  const dispatch = useDispatch();
  const matterId = useSelector(selectMatterId);
  return (
    <IconButton
      icon={FilePlus}
      label={strings.lateDocuments.add}
      onPress={() => dispatch(documentsAddRequested(matterId))}
    />
  );
}
