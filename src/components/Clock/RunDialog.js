import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ChipGroup} from 'common/ChipGroup/ChipGroup';
import {Dialog} from 'common/Dialog/Dialog';
import {TextField} from 'common/TextField/TextField';
import {
  formatDuration,
  getRunSeconds,
  parseDuration,
  parseTimeOfDay,
} from 'domain/clock';
import {formatDate, formatTime} from 'localization/format';
import strings from 'localization/strings';
import {runDeleteRequested, runSaveRequested} from 'store/clock/slice';
import {selectParties} from 'store/matter/selectors';
import styles from './styles';

/** Corrects, reassigns or deletes an ended run. */
export function RunDialog({run, onClose}) {
  const dispatch = useDispatch();
  const parties = useSelector(selectParties);
  const [partyId, setPartyId] = useState(run.partyId);
  const [startText, setStartText] = useState(formatTime(run.startedAt));
  const [durationText, setDurationText] = useState(
    formatDuration(getRunSeconds(run)),
  );
  const [showsErrors, setShowsErrors] = useState(false);
  const startedAt = parseTimeOfDay(startText, run.startedAt);
  const seconds = parseDuration(durationText);

  function saveRun() {
    if (startedAt === null || seconds === null) {
      setShowsErrors(true);
      return;
    }
    const endedAt = startedAt + seconds * 1000;
    dispatch(runSaveRequested({id: run.id, partyId, startedAt, endedAt}));
    onClose();
  }

  function deleteRun() {
    dispatch(runDeleteRequested(run));
    onClose();
  }

  return (
    <Dialog
      actions={
        <>
          <Button
            icon={Trash}
            label={strings.common.delete}
            onPress={deleteRun}
            style={styles.leadingAction}
          />
          <Button label={strings.common.cancel} onPress={onClose} />
          <Button
            label={strings.common.save}
            onPress={saveRun}
            variant="accent"
          />
        </>
      }
      overline={formatDate(run.startedAt)}
      title={strings.clock.correctRun}>
      <ChipGroup
        label={strings.clock.partyName}
        onChange={setPartyId}
        options={parties.map(({id, name}) => ({value: id, label: name}))}
        value={partyId}
      />
      <TextField
        error={showsErrors && startedAt === null && strings.clock.timeInvalid}
        keyboardType="numbers-and-punctuation"
        label={strings.clock.startedAt}
        onChangeText={setStartText}
        value={startText}
      />
      <TextField
        error={showsErrors && seconds === null && strings.clock.durationInvalid}
        keyboardType="numbers-and-punctuation"
        label={strings.clock.duration}
        onChangeText={setDurationText}
        value={durationText}
      />
    </Dialog>
  );
}
