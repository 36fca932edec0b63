// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type Word = {
  text: string,
  lineIndex: number,
  x: number,
  y: number,
  width: number,
  height: number,
};

// The suffix IOS makes codegen skip this module on Android.
export interface Spec extends TurboModule {
  /** Word rects are fractions of the image, with the origin at top left. */
  recognizeWords(imagePath: string): Promise<Array<Word>>;
}

export default (TurboModuleRegistry.get<Spec>('TextRecognizerIOS'): ?Spec);
