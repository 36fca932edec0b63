// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

export interface Spec extends TurboModule {
  copyRichText(text: string, html: string): Promise<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('RichClipboard'): Spec);
