import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {
  GestureDetector,
  ScrollView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {getRowShift} from 'domain/reorder';
import strings from 'localization/strings';
import {stopMoveRequested} from 'store/hearingList/actions';
import {selectCurrentStopId} from 'store/hearingList/selectors';
import {colors} from 'theme/colors';
import {StopRow} from './StopRow';
import styles from './styles';
import {useDragReorder} from './useDragReorder';

function DragHandle({index, reorder}) {
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 2,
    onActivate: event => reorder.startDrag(index, event.absoluteY),
    onUpdate: event => reorder.moveDrag(event.absoluteY),
    onDeactivate: event => reorder.endDrag(event.canceled),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={strings.hearingList.dragStop(index + 1)}
        collapsable={false}
        role="img"
        style={styles.dragHandle}>
        <Icon color={colors.secondaryText} icon={GripVertical} />
      </View>
    </GestureDetector>
  );
}

function DraggableRow({id, index, reorder, children}) {
  const {drag, dragOffset} = reorder;
  const isDragged = drag?.fromIndex === index;
  const shift = drag ? getRowShift(index, drag) : 0;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: isDragged ? dragOffset.value : shift}],
  }));
  return (
    <Animated.View
      onLayout={event =>
        reorder.setRowHeight(id, event.nativeEvent.layout.height)
      }
      role="listitem"
      style={[
        styles.draggableRow,
        isDragged && styles.draggedRow,
        animatedStyle,
      ]}>
      {children}
    </Animated.View>
  );
}

export function StopList({stops}) {
  const dispatch = useDispatch();
  const currentStopId = useSelector(selectCurrentStopId);
  const [lastMove, setLastMove] = useState(null);
  const reorder = useDragReorder(
    stops.map(stop => stop.id),
    (stopId, toIndex) => {
      setLastMove({stopId, currentStopId});
      dispatch(stopMoveRequested({stopId, toIndex}));
    },
  );
  // The stop that was moved or opened last offers "Present from here".
  const expandedStopId =
    lastMove?.currentStopId === currentStopId
      ? lastMove.stopId
      : (currentStopId ?? stops[0].id);

  const [isMeasured, setIsMeasured] = useState(false);
  const revealRow = useEffectEvent(reorder.revealRow);
  useEffect(() => {
    // The next frame has the height of the expanded row.
    const frameRequest = requestAnimationFrame(() => revealRow(currentStopId));
    return () => cancelAnimationFrame(frameRequest);
  }, [currentStopId, isMeasured]);

  return (
    <View collapsable={false} ref={reorder.frameRef} style={styles.fill}>
      <ScrollView {...reorder.scrollViewProps}>
        <View onLayout={() => setIsMeasured(true)} role="list">
          {stops.map((stop, index) => (
            <DraggableRow
              id={stop.id}
              index={index}
              key={stop.id}
              reorder={reorder}>
              <StopRow
                dragHandle={<DragHandle index={index} reorder={reorder} />}
                index={index}
                isCurrent={stop.id === currentStopId}
                isExpanded={stop.id === expandedStopId}
                isLast={index === stops.length - 1}
                stop={stop}
              />
            </DraggableRow>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
