import DeviceInfo from 'react-native-device-info';
import {createDevice} from './device';

jest.mock('react-native-device-info', () => ({
  getSystemVersion: jest.fn(),
  getVersion: () => '1.0.0',
}));

test.each([
  ['17.4.1', 17],
  ['13', 13],
])('system version %s has major version %i', (systemVersion, expected) => {
  DeviceInfo.getSystemVersion.mockReturnValue(systemVersion);

  expect(createDevice().systemMajorVersion).toBe(expected);
});
