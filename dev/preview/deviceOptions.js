export const DEVICE_OPTIONS_KEY = 'preview:deviceOptions';

/** The state of the simulated tablet, which a reload of the app does not change. */
const DEFAULT_DEVICE_OPTIONS = {
  /** 'success' or an `ErrorCode` answers every biometric prompt; null shows the prompt. */
  authenticationResult: null,
  batteryLevel: 0.9,
  /** Milliseconds added to `Date.now()`. */
  clockOffset: 0,
  /** The system's text size, as a multiple of the default. */
  fontScale: 1,
  isOffline: false,
  platform: 'ios',
  /** The address of the development server, or null if none is running. */
  serverUrl: null,
};

export function getDeviceOptions() {
  return {
    ...DEFAULT_DEVICE_OPTIONS,
    ...JSON.parse(localStorage.getItem(DEVICE_OPTIONS_KEY)),
  };
}

export function saveDeviceOptions(changes) {
  localStorage.setItem(
    DEVICE_OPTIONS_KEY,
    JSON.stringify({...getDeviceOptions(), ...changes}),
  );
}
