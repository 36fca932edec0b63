// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type FileDescription = {name: string, size: ?number};

// The suffix Android makes codegen skip this module on iOS.
export interface Spec extends TurboModule {
  describeFile(contentUri: string): Promise<FileDescription>;
}

export default (TurboModuleRegistry.get<Spec>('ContentResolverAndroid'): ?Spec);
