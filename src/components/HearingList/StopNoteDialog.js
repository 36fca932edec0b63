import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {TextField} from 'common/TextField/TextField';
import strings from 'localization/strings';
import {stopNoteChanged} from 'store/hearingList/actions';
import {selectNoteEditorStop} from 'store/hearingList/selectors';
import {stopNoteEditorClosed} from 'store/hearingList/slice';
import {selectExhibitById} from 'store/matter/selectors';

const MAX_NOTE_LENGTH = 20000;

function StopNoteEditor({stop}) {
  const dispatch = useDispatch();
  const exhibit = useSelector(state =>
    selectExhibitById(state, stop.exhibitId),
  );
  const [note, setNote] = useState(stop.note);
  const close = () => dispatch(stopNoteEditorClosed());

  function changeNote(text) {
    setNote(text);
    dispatch(stopNoteChanged({stopId: stop.id, note: text}));
  }

  return (
    <Dialog
      actions={
        <Button label={strings.common.done} onPress={close} variant="navy" />
      }
      message={strings.hearingList.notePrivacy}
      onDismiss={close}
      overline={strings.common.pageName(exhibit, stop.page)}
      title={strings.hearingList.noteTitle}>
      <TextField
        autoFocus
        isLabelHidden
        label={strings.hearingList.noteLabel}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={changeNote}
        value={note}
      />
    </Dialog>
  );
}

export function StopNoteDialog() {
  const stop = useSelector(selectNoteEditorStop);
  return stop && <StopNoteEditor key={stop.id} stop={stop} />;
}
