import {Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

export function createDevice() {
  return {
    platform: Platform.OS,
    // On Android `Platform.Version` is the API level, not the release.
    systemMajorVersion: parseInt(DeviceInfo.getSystemVersion(), 10),
    appVersion: DeviceInfo.getVersion(),
  };
}
