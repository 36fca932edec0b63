import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from 'common/Button/Button';
import {Text} from 'common/Text/Text';
import {Touchable} from 'common/Touchable/Touchable';
import {ExhibitBadge} from 'components/ExhibitBadge/ExhibitBadge';
import {ExhibitStatus} from 'components/Exhibits/ExhibitStatus';
import strings from 'localization/strings';
import {
  presentFromStopRequested,
  stopNoteEditorOpened,
  stopOpenRequested,
  stopUpdateRequested,
} from 'store/hearingList/actions';
import {
  selectIsStopOpen,
  selectIsStopUnconfirmed,
} from 'store/hearingList/selectors';
import {selectExhibitById} from 'store/matter/selectors';
import {selectIsPageOnDisplay} from 'store/presentation/selectors';
import {selectLocation} from 'store/viewer/selectors';
import {colors} from 'theme/colors';
import {StopMenu} from './StopMenu';
import styles from './styles';

const NOTE_HIT_SLOP = {top: 4, bottom: 16};

function StopButton({stop, isUnconfirmed, isOnDisplay}) {
  const dispatch = useDispatch();
  const isExhibitOpen = useSelector(
    state => selectLocation(state)?.exhibitId === stop.exhibitId,
  );
  if (isUnconfirmed && isExhibitOpen) {
    return (
      <Button
        icon={Check}
        label={strings.hearingList.confirmPage}
        onPress={() => dispatch(stopUpdateRequested(stop.id))}
        style={styles.stopButton}
      />
    );
  }
  return (
    !isOnDisplay && (
      <Button
        icon={Play}
        label={strings.hearingList.presentFromHere}
        onPress={() => dispatch(presentFromStopRequested(stop.id))}
        style={styles.stopButton}
      />
    )
  );
}

export function StopRow({
  stop,
  index,
  isCurrent,
  isExpanded,
  isLast,
  dragHandle,
}) {
  const dispatch = useDispatch();
  const exhibit = useSelector(state =>
    selectExhibitById(state, stop.exhibitId),
  );
  const isOpen = useSelector(state => selectIsStopOpen(state, stop));
  const isUnconfirmed = useSelector(state =>
    selectIsStopUnconfirmed(state, stop),
  );
  const isOnDisplay = useSelector(
    state => isCurrent && selectIsPageOnDisplay(state, stop),
  );
  if (!exhibit) {
    return null;
  }
  const pageName = strings.common.pageName(exhibit, stop.page);

  return (
    <View style={[styles.stop, isCurrent && styles.currentStop]}>
      <View style={styles.stopColumns}>
        <Text
          color={colors.secondaryText}
          style={styles.stopNumber}
          weight="semibold">
          {index + 1}
        </Text>
        <View style={styles.stopBody}>
          <Touchable
            accessibilityState={{selected: isCurrent && isOpen}}
            aria-current={isCurrent && isOpen}
            aria-label={strings.hearingList.describeStop(
              index + 1,
              pageName,
              exhibit.title,
            )}
            onPress={() => dispatch(stopOpenRequested(stop.id))}
            style={styles.stopTarget}>
            <View style={styles.stopHeader}>
              <ExhibitBadge exhibit={exhibit} />
              <Text color={colors.secondaryText} variant="caption">
                {strings.common.pageNumber(stop.page)}
              </Text>
              {isOnDisplay && (
                <View style={styles.onScreen}>
                  <View style={styles.onScreenDot} />
                  <Text
                    color={colors.success}
                    variant="caption"
                    weight="medium">
                    {strings.hearingList.onScreen}
                  </Text>
                </View>
              )}
            </View>
            <Text numberOfLines={2} weight="medium">
              {exhibit.title}
            </Text>
            <ExhibitStatus exhibit={exhibit} />
            {isUnconfirmed && (
              <Text color={colors.warning} variant="caption" weight="medium">
                {strings.hearingList.earlierVersion}
              </Text>
            )}
          </Touchable>
          <Touchable
            accessibilityHint={strings.hearingList.editNote}
            hitSlop={NOTE_HIT_SLOP}
            onPress={() => dispatch(stopNoteEditorOpened(stop.id))}
            style={styles.stopNote}>
            <Text
              color={
                isCurrent && stop.note ? colors.text : colors.secondaryText
              }
              numberOfLines={isCurrent ? undefined : 3}
              variant="caption">
              {stop.note || strings.hearingList.addNote}
            </Text>
          </Touchable>
        </View>
        <View>
          {dragHandle}
          <StopMenu index={index} isLast={isLast} stop={stop} />
        </View>
      </View>
      {isExpanded && (
        <StopButton
          isOnDisplay={isOnDisplay}
          isUnconfirmed={isUnconfirmed}
          stop={stop}
        />
      )}
    </View>
  );
}
