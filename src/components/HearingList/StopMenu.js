import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import {useDispatch} from 'react-redux';
import {MenuButton} from 'common/Menu/MenuButton';
import strings from 'localization/strings';
import {
  presentFromStopRequested,
  stopMoveRequested,
  stopNoteEditorOpened,
  stopRemoveRequested,
  stopUpdateRequested,
} from 'store/hearingList/actions';
import {colors} from 'theme/colors';

export function StopMenu({stop, index, isLast}) {
  const dispatch = useDispatch();
  const text = strings.hearingList;
  const moveTo = toIndex =>
    dispatch(stopMoveRequested({stopId: stop.id, toIndex}));
  return (
    <MenuButton
      color={colors.secondaryText}
      items={[
        {
          label: text.presentFromHere,
          icon: Play,
          onPress: () => dispatch(presentFromStopRequested(stop.id)),
        },
        {
          label: stop.note ? text.editNote : text.addNote,
          icon: Pencil,
          onPress: () => dispatch(stopNoteEditorOpened(stop.id)),
        },
        {
          label: text.useOpenPage,
          icon: Replace,
          onPress: () => dispatch(stopUpdateRequested(stop.id)),
        },
        index > 0 && {
          label: text.moveUp,
          icon: ArrowUp,
          onPress: () => moveTo(index - 1),
        },
        !isLast && {
          label: text.moveDown,
          icon: ArrowDown,
          onPress: () => moveTo(index + 1),
        },
        {
          label: text.remove,
          icon: Trash,
          isDestructive: true,
          onPress: () => dispatch(stopRemoveRequested(stop.id)),
        },
      ]}
      label={text.stopActions(index + 1)}
    />
  );
}
