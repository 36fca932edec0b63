import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Returns what a subscriber receives: the initial value, then the reports of NetInfo's `states`. */
function listReports(states) {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(isConnected => emitState({isConnected}));
  return listener.mock.calls.flat();
}

test('turns off the reachability probe', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reports only changes', () => {
  expect(listReports([true, true, false, false, true])).toEqual([
    true,
    false,
    true,
  ]);
});

test('counts an unknown state as connected', () => {
  expect(listReports([false, null])).toEqual([true, false, true]);
});
