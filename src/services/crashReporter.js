import * as Sentry from '@sentry/react-native';
import Config from 'react-native-config';

const BUNDLE_FILE_NAMES = [
  'app:///main.jsbundle',
  'app:///index.android.bundle',
];
const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;

// The stack parser can read lines of a multi-line message as frames, so only bundle frames are kept.
function sanitizeException({type, stacktrace}) {
  const frames = (stacktrace?.frames ?? [])
    .filter(frame => BUNDLE_FILE_NAMES.includes(frame.filename))
    .map(frame => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
    }));
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: {type: 'onerror', handled: false},
    stacktrace: {frames},
  };
}

/** Builds the report from a list of safe fields: a message or a context can hold exhibit text. */
function sanitizeEvent(event, device) {
  if (event.level !== 'fatal') {
    return null;
  }
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    exception: {values: event.exception.values.map(sanitizeException)},
    contexts: {
      os: {name: device.platform, version: String(device.systemMajorVersion)},
    },
  };
}

export function createCrashReporter({device}) {
  return {
    start() {
      if (!Config.SENTRY_DSN) {
        return;
      }
      Sentry.init({
        dsn: Config.SENTRY_DSN,
        release: `adduce@${device.appVersion}`,
        // The native SDKs bypass `beforeSend`, add an installation identifier and store events for
        // retry. Without them, an event that cannot be delivered is dropped.
        enableNative: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        integrations: defaultIntegrations => [
          Sentry.reactNativeErrorHandlersIntegration({
            onunhandledrejection: false,
          }),
          ...defaultIntegrations.filter(({name}) => name === 'RewriteFrames'),
        ],
        beforeSend: event => sanitizeEvent(event, device),
      });
    },
  };
}
