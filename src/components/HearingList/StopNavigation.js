import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from 'common/IconButton/IconButton';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import strings from 'localization/strings';
import {stopOpenRequested, stopStepRequested} from 'store/hearingList/actions';
import {
  selectCurrentStopIndex,
  selectIsStopOpen,
  selectStops,
} from 'store/hearingList/selectors';
import {tabOpened} from 'store/layout/slice';
import {selectExhibitById} from 'store/matter/selectors';
import {colors} from 'theme/colors';
import styles from './styles';

/** Names the current stop and the next. After a detour, a tap returns to the current stop. */
function StopSummary({stops, index, noteLineCount}) {
  const dispatch = useDispatch();
  const text = strings.hearingList;
  const [stop, nextStop] = stops.slice(index);
  const isOpen = useSelector(state => selectIsStopOpen(state, stop));
  const nextExhibit = useSelector(state =>
    selectExhibitById(state, nextStop?.exhibitId),
  );
  return (
    <Touchable
      onPress={() =>
        dispatch(isOpen ? tabOpened('hearingList') : stopOpenRequested(stop.id))
      }
      style={styles.summary}>
      <Text
        color={isOpen ? colors.text : colors.accent}
        numberOfLines={1}
        weight="medium">
        {isOpen
          ? text.position(index + 1, stops.length)
          : text.returnToStop(index + 1)}
      </Text>
      {Boolean(stop.note) && (
        <Text
          numberOfLines={noteLineCount}
          style={styles.summaryNote}
          variant="caption">
          {stop.note}
        </Text>
      )}
      <Text color={colors.secondaryText} numberOfLines={1} variant="caption">
        {nextExhibit
          ? text.next(strings.common.pageName(nextExhibit, nextStop.page))
          : text.lastStop}
      </Text>
    </Touchable>
  );
}

export function StopNavigation({noteLineCount, style}) {
  const dispatch = useDispatch();
  const stops = useSelector(selectStops);
  const index = useSelector(selectCurrentStopIndex);
  if (index === -1) {
    return null;
  }
  return (
    <View style={[styles.navigation, style]}>
      <IconButton
        icon={ChevronLeft}
        isDisabled={index === 0}
        label={strings.hearingList.previousStop}
        onPress={() => dispatch(stopStepRequested(-1))}
        variant="outline"
      />
      <StopSummary index={index} noteLineCount={noteLineCount} stops={stops} />
      <IconButton
        icon={ChevronRight}
        isDisabled={index === stops.length - 1}
        label={strings.hearingList.nextStop}
        onPress={() => dispatch(stopStepRequested(1))}
        variant="navy"
      />
    </View>
  );
}
