import NetInfo from '@react-native-community/netinfo';
import {createObservable} from './observable';

export function createNetwork() {
  // By default the library polls a Google URL.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // An unknown state counts as connected, so that requests are attempted.
  const isConnected = createObservable(true);
  NetInfo.addEventListener(state =>
    isConnected.setValue(state.isConnected !== false),
  );
  return {subscribe: isConnected.subscribe};
}
