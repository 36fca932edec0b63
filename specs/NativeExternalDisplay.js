// @flow
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type Display = {name: string, width: number, height: number, scale: number};

// Native code covers a connected display with black whether or not `start` was called.
export interface Spec extends TurboModule {
  /** Mounts the AppRegistry component `componentName` on the display and starts the events. */
  start(componentName: string): void;
  +onDisplayChange: CodegenTypes.EventEmitter<Display>;
  +onDisplayDisconnect: CodegenTypes.EventEmitter<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>(
  'ExternalDisplay',
): Spec);
