import {useSyncExternalStore} from 'react';
import {AppRegistry, StyleSheet, View} from 'react-native';
import NativeExternalDisplay from '../../specs/NativeExternalDisplay';
import {createObservable} from './observable';

const COMPONENT_NAME = 'AdduceExternalDisplay';

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: 'black', overflow: 'hidden'},
});

export function createExternalDisplay() {
  const display = createObservable(null);
  const element = createObservable(null);

  function ExternalDisplayRoot() {
    const content = useSyncExternalStore(element.subscribe, element.getValue);
    return <View style={styles.root}>{content}</View>;
  }

  AppRegistry.registerComponent(COMPONENT_NAME, () => ExternalDisplayRoot);
  NativeExternalDisplay.onDisplayChange(display.setValue);
  NativeExternalDisplay.onDisplayDisconnect(() => {
    // The next display to connect must start black.
    element.setValue(null);
    display.setValue(null);
  });
  NativeExternalDisplay.start(COMPONENT_NAME);

  return {subscribe: display.subscribe, render: element.setValue};
}
