import DeviceInfo from 'react-native-device-info';
import {createBattery} from './battery';

jest.mock('react-native-device-info', () => ({getBatteryLevel: jest.fn()}));

test.each([
  [0.14, 0.14],
  [0, 0],
  [-1, null],
])('reports the library level %d as %s', async (libraryLevel, expected) => {
  DeviceInfo.getBatteryLevel.mockResolvedValue(libraryLevel);

  expect(await createBattery().getLevel()).toBe(expected);
});
