// Warnings of libraries about their own web builds, which say nothing about the app on a tablet.
const LIBRARY_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /\[Reanimated\] Reduced motion setting/,
  // Chromium logs every refused or failed request, which the app handles and tests assert.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
];
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Collects page errors, console warnings and requests beyond loopback from every window. */
export function watchForProblems(context) {
  const problems = [];
  context.on('weberror', webError =>
    problems.push(`page error: ${webError.error().stack}`),
  );
  context.on('console', message => {
    const isFromVendor = message.location().url.includes('/vendor/');
    if (
      ['warning', 'error'].includes(message.type()) &&
      !isFromVendor &&
      !LIBRARY_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      problems.push(`console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('request', request => {
    const {protocol, hostname} = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK_HOSTS.includes(hostname)) {
      problems.push(`outside request: ${request.url()}`);
    }
  });
  return problems;
}
