import {AppState} from 'react-native';
import {createAppState} from './appState';

test('reports an unknown launch state as active, then every change', () => {
  AppState.currentState = 'unknown';
  const listener = jest.fn();
  createAppState().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['active', 'inactive', 'background'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([
    ['active'],
    ['inactive'],
    ['background'],
  ]);
});
