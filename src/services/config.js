import Config from 'react-native-config';

export function createConfig() {
  return {
    defaultServerUrl: Config.SERVER_URL ?? '',
    allowsInsecureServer: __DEV__,
  };
}
