import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {ConfirmDialog} from 'common/Dialog/ConfirmDialog';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {TextField} from 'common/TextField/TextField';
import {useServices} from 'hooks/useServices';
import strings from 'localization/strings';
import {allotmentsSaveRequested, selectClockRuns} from 'store/clock/slice';
import {selectParties} from 'store/matter/selectors';
import styles from './styles';

const hasName = row => row.name.trim() !== '';
const hasMinutes = row => /^\d+$/.test(row.minutes.trim());

function ColumnHeadings({hasRemoveColumn}) {
  return (
    <View aria-hidden style={styles.formRow}>
      <Text style={styles.fill} variant="caption" weight="medium">
        {strings.clock.partyName}
      </Text>
      <Text style={styles.minutesField} variant="caption" weight="medium">
        {strings.clock.minutes}
      </Text>
      {hasRemoveColumn && <View style={styles.removeColumn} />}
    </View>
  );
}

function AllotmentRow({row, hasRemoveColumn, showsErrors, onChange, onRemove}) {
  return (
    <View style={styles.formRow}>
      <TextField
        error={showsErrors && !hasName(row) && strings.clock.nameRequired}
        isLabelHidden
        label={strings.clock.partyName}
        maxLength={80}
        onChangeText={name => onChange({...row, name})}
        style={styles.fill}
        value={row.name}
      />
      <TextField
        error={showsErrors && !hasMinutes(row) && strings.clock.minutesInvalid}
        inputMode="numeric"
        isLabelHidden
        label={strings.clock.minutes}
        maxLength={5}
        onChangeText={minutes => onChange({...row, minutes})}
        style={styles.minutesField}
        value={row.minutes}
      />
      {hasRemoveColumn && (
        <View style={styles.removeColumn}>
          {row.isRemovable && (
            <IconButton
              icon={Trash}
              label={strings.clock.removeParty(row.name)}
              onPress={onRemove}
            />
          )}
        </View>
      )}
    </View>
  );
}

export function AllotmentsDialog({onClose}) {
  const dispatch = useDispatch();
  const {crypto} = useServices();
  const parties = useSelector(selectParties);
  const runs = useSelector(selectClockRuns);
  const [showsErrors, setShowsErrors] = useState(false);
  const [rows, setRows] = useState(() =>
    parties.map(({id, name, prefixes, allottedSeconds}) => ({
      id,
      name,
      minutes: String(Math.round(allottedSeconds / 60)),
      isRemovable:
        prefixes.length === 0 && !runs.some(run => run.partyId === id),
    })),
  );
  const hasRemoveColumn = rows.some(row => row.isRemovable);

  function addRow(name) {
    const id = crypto.randomUUID();
    setRows([...rows, {id, name, minutes: '0', isRemovable: true}]);
  }

  function saveRows() {
    if (!rows.every(row => hasName(row) && hasMinutes(row))) {
      setShowsErrors(true);
      return;
    }
    dispatch(
      allotmentsSaveRequested(
        rows.map(({id, name, minutes}) => ({
          id,
          name: name.trim(),
          allottedSeconds: Number(minutes) * 60,
        })),
      ),
    );
    onClose();
  }

  return (
    <ConfirmDialog
      confirmLabel={strings.common.save}
      message={strings.clock.allotmentsAdvice}
      onCancel={onClose}
      onConfirm={saveRows}
      onDismiss={undefined}
      title={strings.clock.allotments}>
      <View style={styles.formRows}>
        {rows.length > 0 && (
          <ColumnHeadings hasRemoveColumn={hasRemoveColumn} />
        )}
        {rows.map(row => (
          <AllotmentRow
            hasRemoveColumn={hasRemoveColumn}
            key={row.id}
            onChange={changedRow =>
              setRows(rows.map(other => (other === row ? changedRow : other)))
            }
            onRemove={() => setRows(rows.filter(other => other !== row))}
            row={row}
            showsErrors={showsErrors}
          />
        ))}
      </View>
      <View style={styles.buttonRow}>
        {!rows.some(row => row.name === strings.clock.tribunal) && (
          <Button
            icon={Plus}
            label={strings.clock.addTribunal}
            onPress={() => addRow(strings.clock.tribunal)}
          />
        )}
        <Button
          icon={Plus}
          label={strings.clock.addParty}
          onPress={() => addRow('')}
        />
      </View>
    </ConfirmDialog>
  );
}
