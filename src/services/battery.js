import DeviceInfo from 'react-native-device-info';

export function createBattery() {
  return {
    async getLevel() {
      const level = await DeviceInfo.getBatteryLevel();
      // The library reports an unknown level as -1.
      return level >= 0 ? level : null;
    },
  };
}
