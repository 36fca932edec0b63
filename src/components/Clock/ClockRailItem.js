import Timer from 'lucide-react-native/icons/timer';
import {useDispatch, useSelector} from 'react-redux';
import {RailItem} from 'common/Rail/RailItem';
import railStyles from 'common/Rail/styles';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {formatDuration} from 'domain/clock';
import {useWindowLayout} from 'hooks/useWindowLayout';
import strings from 'localization/strings';
import {selectRunningParty} from 'store/clock/slice';
import {
  panelClosed,
  selectOpenSheet,
  sheetClosed,
  sheetOpened,
} from 'store/layout/slice';
import {colors} from 'theme/colors';
import {ClockDigits} from './ClockDigits';
import styles from './styles';
import {usePartyTime} from './usePartyTime';

function RunningPartyTile({party, onPress}) {
  const {usedSeconds, overtimeSeconds} = usePartyTime(party);
  const isOvertime = overtimeSeconds > 0;
  return (
    <Touchable
      aria-label={`${strings.clock.railLabel}: ${party.name}, ${formatDuration(usedSeconds)}`}
      onPress={onPress}
      style={[
        railStyles.item,
        styles.railTile,
        isOvertime && styles.overtimeRailTile,
      ]}>
      <Text
        color={isOvertime ? colors.white : colors.textOnNavy}
        numberOfLines={1}
        style={styles.railPartyName}
        variant="footnote">
        {party.name}
      </Text>
      <ClockDigits color={colors.white} fontSize={16} seconds={usedSeconds} />
      {isOvertime && (
        <Text color={colors.white} variant="footnote">
          {strings.clock.over}
        </Text>
      )}
    </Touchable>
  );
}

/** Opens the clock sheet, and shows the running party's time. */
export function ClockRailItem() {
  const dispatch = useDispatch();
  const {isCompact} = useWindowLayout();
  const isSheetOpen = useSelector(selectOpenSheet) === 'clock';
  const runningParty = useSelector(selectRunningParty);

  function toggleSheet() {
    if (isCompact) {
      dispatch(panelClosed());
    }
    dispatch(isSheetOpen ? sheetClosed() : sheetOpened('clock'));
  }

  return runningParty ? (
    <RunningPartyTile onPress={toggleSheet} party={runningParty} />
  ) : (
    <RailItem
      icon={Timer}
      label={strings.clock.railLabel}
      onPress={toggleSheet}
      style={styles.railTile}
    />
  );
}
