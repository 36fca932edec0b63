import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability probe', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('reports only changes, and counts an unknown state as connected', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, false, false, true].forEach(isConnected =>
    emitState({isConnected}),
  );

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
