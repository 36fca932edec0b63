import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Icon} from 'common/Icon/Icon';
import {ProgressBar} from 'common/ProgressBar/ProgressBar';
import {Text} from 'common/Text/Text';
import {formatDuration} from 'domain/clock';
import strings from 'localization/strings';
import {
  clockPauseRequested,
  clockStartRequested,
  selectRunningPartyId,
} from 'store/clock/slice';
import {colors} from 'theme/colors';
import {ClockDigits} from './ClockDigits';
import styles from './styles';
import {usePartyTime} from './usePartyTime';

const PALETTES = {
  idle: {
    card: colors.card,
    text: colors.text,
    secondaryText: colors.secondaryText,
    value: colors.text,
    bar: colors.navy,
    track: colors.divider,
  },
  running: {
    card: colors.navy,
    text: colors.white,
    secondaryText: colors.textOnNavy,
    value: colors.white,
    bar: colors.logoAccent,
    track: colors.navyRaised,
  },
};

function getPalette(isRunning, isOvertime) {
  const palette = isRunning ? PALETTES.running : PALETTES.idle;
  if (!isOvertime) {
    return palette;
  }
  return isRunning
    ? {
        ...palette,
        card: colors.error,
        secondaryText: colors.white,
        bar: colors.white,
      }
    : {...palette, value: colors.error, bar: colors.error};
}

function describeAllotment(allottedSeconds, usedSeconds) {
  const minutes = Math.round(allottedSeconds / 60);
  if (allottedSeconds === 0) {
    return strings.clock.noLimit;
  }
  return usedSeconds > allottedSeconds
    ? strings.clock.allotted(minutes)
    : strings.clock.remaining(
        formatDuration(allottedSeconds - usedSeconds),
        minutes,
      );
}

function describeStatus(isRunning, usedSeconds, overtimeSeconds) {
  if (overtimeSeconds > 0) {
    return strings.clock.overBy(formatDuration(overtimeSeconds));
  }
  if (isRunning) {
    return strings.clock.running;
  }
  return usedSeconds > 0 ? strings.clock.paused : '';
}

function ClockButton({party, isRunning, style}) {
  const dispatch = useDispatch();
  return isRunning ? (
    <Button
      aria-label={strings.clock.pauseParty(party.name)}
      icon={Pause}
      label={strings.clock.pause}
      onPress={() => dispatch(clockPauseRequested())}
      style={style}
    />
  ) : (
    <Button
      aria-label={strings.clock.startParty(party.name)}
      icon={Play}
      label={strings.clock.start}
      onPress={() => dispatch(clockStartRequested(party.id))}
      style={style}
    />
  );
}

/** In a narrow window the cards are stacked, so the button goes beside the digits. */
export function PartyCard({party, isNarrow}) {
  const isRunning = useSelector(selectRunningPartyId) === party.id;
  const {usedSeconds, overtimeSeconds} = usePartyTime(party);
  const isOvertime = overtimeSeconds > 0;
  const palette = getPalette(isRunning, isOvertime);
  const {name, allottedSeconds} = party;

  return (
    <View
      aria-label={name}
      role="group"
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        {backgroundColor: palette.card},
      ]}>
      <View style={styles.cardHeader}>
        <Text
          color={palette.text}
          numberOfLines={1}
          style={styles.partyName}
          weight="semibold">
          {name}
        </Text>
        <View style={styles.partyStatus}>
          {isOvertime && (
            <Icon color={palette.value} icon={TriangleAlert} size={14} />
          )}
          {isRunning && !isOvertime && <View style={styles.runningDot} />}
          <Text color={palette.value} variant="caption" weight="medium">
            {describeStatus(isRunning, usedSeconds, overtimeSeconds)}
          </Text>
        </View>
      </View>
      <View style={styles.timeRow}>
        <ClockDigits
          color={palette.value}
          fontSize={44}
          seconds={usedSeconds}
        />
        {isNarrow && <ClockButton isRunning={isRunning} party={party} />}
      </View>
      <ProgressBar
        color={palette.bar}
        fraction={allottedSeconds > 0 ? usedSeconds / allottedSeconds : 0}
        label={strings.clock.timeUsed(name)}
        trackColor={palette.track}
      />
      <Text
        color={palette.secondaryText}
        style={styles.allotment}
        variant="caption">
        {describeAllotment(allottedSeconds, usedSeconds)}
      </Text>
      {!isNarrow && (
        <ClockButton
          isRunning={isRunning}
          party={party}
          style={styles.clockButton}
        />
      )}
    </View>
  );
}
