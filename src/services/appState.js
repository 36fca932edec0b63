import {AppState} from 'react-native';
import {createObservable} from './observable';

// At launch React Native can also report null or 'unknown'.
const normalizeState = state =>
  state === 'background' || state === 'inactive' ? state : 'active';

export function createAppState() {
  const currentState = createObservable(normalizeState(AppState.currentState));
  AppState.addEventListener('change', state =>
    currentState.setValue(normalizeState(state)),
  );
  return {subscribe: currentState.subscribe};
}
