import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a file loads React Native's lazy modules, which takes seconds on a cold cache.
configure({asyncUtilTimeout: 15000});
