import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useDispatch, useSelector} from 'react-redux';

import strings from 'localization/strings';
import {selectOpenSheet, sheetClosed, sheetOpened} from 'store/layout/slice';

export function useNoteAction() {
  const dispatch = useDispatch();
  const isOpen = useSelector(state => selectOpenSheet(state) === 'note');
  return {
    label: strings.notes.open,
    icon: StickyNote,
    onPress: () => dispatch(isOpen ? sheetClosed() : sheetOpened('note')),
  };
}
