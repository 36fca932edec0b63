// @flow
import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type KeyCommand = {key: string, hasCommandModifier: boolean};

export interface Spec extends TurboModule {
  /** While disabled, the keys keep their system behaviour. */
  setEnabled(isEnabled: boolean): void;
  +onKeyCommand: CodegenTypes.EventEmitter<KeyCommand>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('KeyCommands'): Spec);
