import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {MenuButton} from 'common/Menu/MenuButton';
import {TextField} from 'common/TextField/TextField';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {
  listDeleteRequested,
  listSaveRequested,
} from 'store/hearingList/actions';
import {selectLists} from 'store/hearingList/selectors';
import {listActivated} from 'store/hearingList/slice';

function ListNameDialog({list, onClose}) {
  const dispatch = useDispatch();
  const text = strings.hearingList;
  const [name, setName] = useState(list.name);
  const [showsError, setShowsError] = useState(false);

  function saveName() {
    if (!name.trim()) {
      setShowsError(true);
      return;
    }
    dispatch(listSaveRequested({...list, name: name.trim()}));
    onClose();
  }

  return (
    <ConfirmDialog
      confirmLabel={strings.common.save}
      onCancel={onClose}
      onConfirm={saveName}
      onDismiss={undefined}
      title={list.name ? text.renameList : text.newList}>
      <TextField
        autoFocus
        error={showsError && !name.trim() && text.listNameRequired}
        label={text.listName}
        maxLength={80}
        onChangeText={setName}
        onSubmitEditing={saveName}
        placeholder={text.listNameExample}
        value={name}
      />
    </ConfirmDialog>
  );
}

/** Switches between the matter's lists, and creates, renames and deletes them. */
export function ListMenu({activeList}) {
  const dispatch = useDispatch();
  const {crypto} = useServices();
  const lists = useSelector(selectLists);
  const [namedList, setNamedList] = useState(null);
  const text = strings.hearingList;

  const items = [
    ...lists.map(list => ({
      label: list.name,
      description: text.stopCount(list.stops.length),
      icon: list === activeList ? Check : ListOrdered,
      onPress: () => dispatch(listActivated(list.id)),
    })),
    {
      label: text.newList,
      icon: Plus,
      onPress: () =>
        setNamedList({id: crypto.randomUUID(), name: '', stops: []}),
    },
    {
      label: text.renameList,
      icon: Pencil,
      onPress: () => setNamedList(activeList),
    },
    lists.length > 1 && {
      label: text.deleteList,
      icon: Trash,
      isDestructive: true,
      onPress: () => dispatch(listDeleteRequested(activeList)),
    },
  ];

  return (
    <>
      <MenuButton icon={ChevronDown} items={items} label={text.lists} />
      {namedList && (
        <ListNameDialog list={namedList} onClose={() => setNamedList(null)} />
      )}
    </>
  );
}
