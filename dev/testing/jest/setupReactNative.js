import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Gesture Handler asks for the UI runtime on import, and Jest runs worklets without one.
jest.mock('react-native-worklets', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The first render of a file loads React Native's lazy modules, which takes seconds on a cold cache.
configure({asyncUtilTimeout: 15000});

// react-query updates components from a timer, which is outside every `act` of the test.
notifyManager.setNotifyFunction(act);
