import {registerCleanup} from './cleanup';

/**
 * Suspends the next call of `service[methodName]`. Resolves, once that call has been made, with the
 * function that resumes it.
 */
export function blockNextCall(service, methodName) {
  const method = service[methodName];
  return new Promise(resolveStart => {
    service[methodName] = async (...args) => {
      service[methodName] = method;
      await new Promise(resume => {
        // Closing a fake waits for its running call.
        registerCleanup(resume);
        resolveStart(resume);
      });
      return method(...args);
    };
  });
}
