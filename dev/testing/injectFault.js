import {ErrorCode, ServiceError} from 'services/errorCodes';

/** The calls that need storage space. Every other intercepted call reads or removes. */
const WRITE_METHODS = [
  'appendBytes',
  'appendFile',
  'copyFile',
  'executeBatch',
  'extract',
  'makeDirectory',
  'move',
  'setSecret',
  'writeBytes',
];
const INTERCEPTED_SERVICES = [
  'archive',
  'filePicker',
  'fileSystem',
  'keychain',
];

function interceptMethods(service, intercept) {
  return Object.fromEntries(
    Object.entries(service).map(([name, member]) => [
      name,
      typeof member === 'function'
        ? (...args) => intercept(name, () => member(...args))
        : member,
    ]),
  );
}

/**
 * Runs `operation(context)` with a fault at file, keychain or database call number `faultIndex`.
 *
 * @param {'error'|'fullDisk'|'termination'} fault One call fails; every write from that call on
 *   fails; or no call from that one on is made or returns, as when the system ends the app.
 * @returns {Promise<{outcome: 'resolved'|'rejected'|'terminated', callCount: number}>}
 */
export async function runWithFault(context, {fault, faultIndex}, operation) {
  const startedCalls = [];
  let callCount = 0;
  let reportTermination;
  const termination = new Promise(resolve => (reportTermination = resolve));

  async function intercept(methodName, makeCall) {
    const index = callCount++;
    if (fault === 'termination' && index >= faultIndex) {
      reportTermination('terminated');
      return new Promise(() => {});
    }
    if (fault === 'error' && index === faultIndex) {
      throw new Error(`injected failure of ${methodName}`);
    }
    const isDiskFull = fault === 'fullDisk' && index >= faultIndex;
    if (isDiskFull && WRITE_METHODS.includes(methodName)) {
      throw new ServiceError(ErrorCode.DISK_FULL, `no space for ${methodName}`);
    }
    startedCalls.push(makeCall());
    return startedCalls.at(-1);
  }

  const services = {...context.services};
  for (const name of INTERCEPTED_SERVICES) {
    services[name] = interceptMethods(services[name], intercept);
  }
  const database = interceptMethods(context.workspace.database, intercept);
  const outcome = await Promise.race([
    termination,
    operation({services, workspace: {...context.workspace, database}}).then(
      () => 'resolved',
      () => 'rejected',
    ),
  ]);
  await Promise.allSettled(startedCalls);
  return {outcome, callCount};
}
