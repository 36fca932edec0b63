import {createStore} from 'store/createStore';
import {registerCleanup} from './cleanup';
import {createTestServices} from './createTestServices';

const WAIT_TIMEOUT = 20000;

/** Resolves with the first truthy result of `selector`. */
function waitForState(store, selector) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(
        new Error(`state did not match in ${WAIT_TIMEOUT} ms: ${selector}`),
      );
    }, WAIT_TIMEOUT);
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      const result = selector(store.getState());
      if (result) {
        clearTimeout(timer);
        unsubscribe();
        resolve(result);
      }
    }
    checkState();
  });
}

/**
 * Starts the app's store and sagas on `services`, and resolves when the first workspace has opened
 * or failed to. `restart()` stops the sagas and resolves with a new test store on the same services.
 */
export async function createTestStore(services = createTestServices()) {
  const {store, rootTask} = createStore(services);
  const stop = () => rootTask.cancel();
  registerCleanup(stop);
  await waitForState(store, state => state.workspace.status !== 'opening');
  return {
    services,
    store,
    stop,
    select: (selector, ...args) => selector(store.getState(), ...args),
    waitForState: selector => waitForState(store, selector),
    /** Opens a second connection to the open workspace's database. */
    openDatabase: () =>
      services.database.open(`${store.getState().workspace.id}.db`),
    restart() {
      stop();
      return createTestStore(services);
    },
  };
}
