// @flow
import type {HostComponent, ViewProps} from 'react-native';
import {codegenNativeComponent} from 'react-native';

type NativeProps = $ReadOnly<{
  ...ViewProps,
  text: string,
  html: string,
  url: string,
}>;

export default (codegenNativeComponent<NativeProps>(
  'CitationDragView',
): HostComponent<NativeProps>);
