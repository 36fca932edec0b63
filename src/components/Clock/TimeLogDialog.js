import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Dialog} from 'common/Dialog/Dialog';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Icon} from 'common/Icon/Icon';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {formatDuration, getRunSeconds, groupRunsByDay} from 'domain/clock';
import {useServices} from 'hooks/useServices';
import {formatDate, formatTime} from 'localization/format';
import strings from 'localization/strings';
import {selectClockRuns} from 'store/clock/slice';
import {selectMatter, selectParties} from 'store/matter/selectors';
import {toastShown} from 'store/toast/slice';
import {colors} from 'theme/colors';
import {formatPartyTotals, formatTotalsByDay} from './formatTotals';
import {RunDialog} from './RunDialog';
import styles from './styles';
import {useNow} from './useNow';

/** `part` is the portion of a run that falls on one day. */
function RunRow({part, partyName, isRunning, onPress}) {
  const end = isRunning ? strings.clock.runningNow : formatTime(part.endedAt);
  const period = `${formatTime(part.startedAt)} – ${end}`;
  const duration = formatDuration(getRunSeconds(part));
  return (
    <Touchable
      aria-label={strings.clock.describeRun(partyName, period, duration)}
      onPress={onPress}
      style={styles.runRow}>
      <Text numberOfLines={1} style={styles.fill} weight="medium">
        {partyName}
      </Text>
      <Text color={colors.secondaryText}>{period}</Text>
      <Text style={styles.runDuration} weight="semibold">
        {duration}
      </Text>
      <Icon
        color={colors.secondaryText}
        icon={isRunning ? Timer : Pencil}
        size={16}
      />
    </Touchable>
  );
}

export function TimeLogDialog({onClose}) {
  const dispatch = useDispatch();
  const {clipboard} = useServices();
  const matterTitle = useSelector(state => selectMatter(state)?.title);
  const parties = useSelector(selectParties);
  const runs = useSelector(selectClockRuns);
  const now = useNow();
  const [editedRun, setEditedRun] = useState(null);

  function editRun(run) {
    if (run.endedAt === null) {
      dispatch(toastShown({message: strings.clock.pauseToCorrect}));
    } else {
      setEditedRun(run);
    }
  }

  function copyTotals() {
    clipboard.copyText(formatTotalsByDay({matterTitle, parties, runs, now}));
    dispatch(
      toastShown({tone: 'success', message: strings.clock.totalsCopied}),
    );
  }

  if (editedRun) {
    return <RunDialog onClose={() => setEditedRun(null)} run={editedRun} />;
  }
  return (
    <Dialog
      actions={
        <>
          {runs.length > 0 && (
            <Button
              icon={Copy}
              label={strings.clock.copyTotals}
              onPress={copyTotals}
            />
          )}
          <Button
            label={strings.common.done}
            onPress={onClose}
            variant="navy"
          />
        </>
      }
      maxWidth={560}
      onDismiss={onClose}
      title={strings.clock.timeLog}>
      {runs.length === 0 && (
        <EmptyState
          icon={History}
          message={strings.clock.emptyLog}
          title={strings.clock.emptyLogTitle}
        />
      )}
      {groupRunsByDay(runs, now)
        .reverse()
        .map(({dayStart, parts}) => (
          <View key={dayStart}>
            <View style={styles.dayHeader}>
              <Text weight="semibold">{formatDate(dayStart)}</Text>
              <Text color={colors.secondaryText} variant="caption">
                {formatPartyTotals(parties, parts, now)}
              </Text>
            </View>
            {parts.map(part => {
              const run = runs.find(({id}) => id === part.id);
              return (
                <RunRow
                  isRunning={run.endedAt === null}
                  key={part.id}
                  onPress={() => editRun(run)}
                  part={part}
                  partyName={parties.find(({id}) => id === run.partyId)?.name}
                />
              );
            })}
          </View>
        ))}
    </Dialog>
  );
}
