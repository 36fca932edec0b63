import {act, renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {useKeyboardOverlap} from './useKeyboardOverlap';

const VIEW_FRAME = [0, 100, 400, 700];

afterEach(() => act(() => DeviceEventEmitter.emit('keyboardDidHide')));

test.each([
  ['covers the bottom of the view', 500, 300],
  ['is below the view', 820, 0],
  ['has no position', 0, 0],
])('a keyboard that %s', (description, screenY, expected) => {
  const {result} = renderHook(useKeyboardOverlap);
  result.current.viewRef.current = {
    measureInWindow: callback => callback(...VIEW_FRAME),
  };

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {screenY}}),
  );

  expect(result.current.overlapHeight).toBe(expected);
});
