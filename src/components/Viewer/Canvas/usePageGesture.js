import {useCallback, useEffect, useRef} from 'react';
import {
  GestureStateManager,
  PointerType,
  useManualGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import {useDispatch, useSelector} from 'react-redux';
import {
  createArbiterState,
  handlePointerCancel,
  handlePointerDown,
  handlePointerMove,
  handlePointerUp,
  interruptPointers,
} from 'domain/pointerArbiter';
import {convertViewToPage} from 'domain/viewport';
import {
  selectHasUsedStylus,
  selectIsFingerDrawingEnabled,
  stylusDetected,
} from 'store/stylus/slice';
import {endNavigation, updateNavigation} from './navigation';

/** For a finger, a mouse, and a stylus that reports none. */
const DEFAULT_PRESSURE = 0.5;

const POINTER_KINDS = {
  [PointerType.STYLUS]: 'stylus',
  [PointerType.MOUSE]: 'mouse',
};

/** A touch's `pointerType` and `pressure` come from patches/react-native-gesture-handler. */
function convertTouch({id, x, y, pointerType, pressure}) {
  'worklet';
  const kind = POINTER_KINDS[pointerType] ?? 'finger';
  const hasPressure = kind === 'stylus' && pressure > 0;
  return {
    id,
    kind,
    x,
    y,
    pressure: hasPressure ? Math.min(pressure, 1) : DEFAULT_PRESSURE,
    time: Date.now(),
  };
}

function getToolPoint({layout, viewport}, pointer) {
  'worklet';
  const {x, y} = convertViewToPage(layout, viewport.get(), pointer);
  return {
    x,
    y,
    pressure: pointer.pressure,
    isStylus: pointer.kind === 'stylus',
  };
}

function runCommand(scene, drag, command) {
  'worklet';
  const {tool} = scene;
  switch (command.name) {
    case 'toolStart':
      return tool?.onStart(getToolPoint(scene, command.pointer));
    case 'toolMove':
      return tool?.onMove(getToolPoint(scene, command.pointer));
    case 'toolEnd':
      return tool?.onEnd(getToolPoint(scene, command.pointer));
    case 'toolCancel':
      return tool?.onCancel();
    case 'transform':
      return updateNavigation(scene, drag, command);
    case 'navigationEnd':
      return endNavigation(scene, drag, command);
    default:
      return scheduleOnRN(scene.onTap, command.pointer);
  }
}

/**
 * The page's only gesture. It passes each touch to the arbiter and runs the arbiter's commands on the
 * UI thread, so nothing renders until the pointers lift.
 *
 * @param scene `{layout, viewport, pager, pageCount, toolName, tool, onTap,
 *   onPageTurn, onRegionChange}`
 */
export function usePageGesture(scene) {
  const dispatch = useDispatch();
  const hasUsedStylus = useSelector(selectHasUsedStylus);
  const options = {
    hasTool: Boolean(scene.tool),
    isFingerDrawingEnabled: useSelector(selectIsFingerDrawingEnabled),
  };
  const gestureState = useSharedValue({
    arbiter: createArbiterState(),
    drag: {isSwipe: null, distance: 0},
  });
  const reportStylus = useCallback(
    () => dispatch(stylusDetected()),
    [dispatch],
  );

  const arbitrate = getCommands => {
    'worklet';
    const {arbiter, drag} = gestureState.get();
    const next = {arbiter: {...arbiter}, drag: {...drag}};
    const commands = getCommands(next.arbiter);
    commands.forEach(command => runCommand(scene, next.drag, command));
    gestureState.set(next);
  };

  const handleTouches = (event, handlePointer) => {
    'worklet';
    event.changedTouches.forEach(touch =>
      arbitrate(state => handlePointer(state, convertTouch(touch), options)),
    );
  };

  // A stroke never continues on another page, in another layout or with another tool.
  // Clean-ups run before effects, so the interruption reaches the tool that started the stroke.
  const committedArbitrate = useRef(null);
  useEffect(() => {
    committedArbitrate.current = arbitrate;
  });
  useEffect(
    () => () => scheduleOnUI(committedArbitrate.current, interruptPointers),
    [scene.layout, scene.toolName],
  );

  return useManualGesture({
    onTouchesDown: event => {
      'worklet';
      handleTouches(event, handlePointerDown);
    },
    onTouchesMove: event => {
      'worklet';
      handleTouches(event, handlePointerMove);
    },
    onTouchesUp: event => {
      'worklet';
      handleTouches(event, handlePointerUp);
      const isStylus = touch => touch.pointerType === PointerType.STYLUS;
      if (!hasUsedStylus && event.changedTouches.some(isStylus)) {
        scheduleOnRN(reportStylus);
      }
      if (event.numberOfTouches === 0) {
        GestureStateManager.fail(event.handlerTag);
      }
    },
    onTouchesCancel: event => {
      'worklet';
      handleTouches(event, handlePointerCancel);
    },
  });
}
