import FileMinus from 'lucide-react-native/icons/file-minus';
import {useDispatch, useSelector} from 'react-redux';
import strings from 'localization/strings';
import {documentRemoveRequested} from 'store/lateDocuments/slice';
import {selectOpenExhibit} from 'store/viewer/selectors';

/** The Viewer's action for a document that was added on the tablet, or null for any other. */
export function useRemoveDocumentAction() {
  const dispatch = useDispatch();
  const exhibit = useSelector(selectOpenExhibit);
  if (!exhibit?.isAddedOnTablet) {
    return null;
  }
  return {
    label: strings.lateDocuments.removeAction,
    icon: FileMinus,
    isDestructive: true,
    onPress: () => dispatch(documentRemoveRequested(exhibit)),
  };
}
