// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): void;
}

export default (TurboModuleRegistry.getEnforcing<Spec>(
  'AppSwitcherOverlay',
): Spec);
