import {createConfig} from './config';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('a build without SERVER_URL has an empty default server', () => {
  expect(createConfig().defaultServerUrl).toBe('');
});

test('a release build refuses an insecure server', () => {
  jest.replaceProperty(global, '__DEV__', false);

  expect(createConfig().allowsInsecureServer).toBe(false);
});
