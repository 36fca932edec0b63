import Timer from 'lucide-react-native/icons/timer';
import {useDispatch, useSelector} from 'react-redux';
import {RailItem} from 'common/Rail/RailItem';
import railStyles from 'common/Rail/styles';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {formatDuration} from 'domain/clock';
import strings from 'localization/strings';
import {selectRunningParty} from 'store/clock/slice';
import {selectOpenSheet, sheetClosed, sheetOpened} from 'store/layout/slice';
import {colors} from 'theme/colors';
import {ClockDigits} from './ClockDigits';
import styles from './styles';
import {usePartyTime} from './usePartyTime';

const TILE_LABEL_SIZE = {fontSize: 11, lineHeight: 16};

/** Like the digits, it keeps its size with large text: the rail has no room for a wider "Respondent". */
function TileLabel({text, color}) {
  return (
    <Text
      allowFontScaling={false}
      color={color}
      numberOfLines={2}
      style={[styles.railLabel, TILE_LABEL_SIZE]}
      weight="medium">
      {text}
    </Text>
  );
}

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
      <TileLabel
        color={isOvertime ? colors.white : colors.textOnNavy}
        text={party.name}
      />
      <ClockDigits color={colors.white} fontSize={16} seconds={usedSeconds} />
      {isOvertime && (
        <TileLabel color={colors.white} text={strings.clock.over} />
      )}
    </Touchable>
  );
}

/** Opens the clock sheet, and shows the running party's time. */
export function ClockRailItem() {
  const dispatch = useDispatch();
  const isSheetOpen = useSelector(selectOpenSheet) === 'clock';
  const runningParty = useSelector(selectRunningParty);

  function toggleSheet() {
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
