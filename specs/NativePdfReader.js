// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type Dimensions = {width: number, height: number};
type PageRect = {x: number, y: number, width: number, height: number};
type Word = {
  text: string,
  lineIndex: number,
  ...PageRect,
  // Only for a word with a digit: one rect for each UTF-16 code unit that has a box.
  characterRects?: Array<PageRect>,
};
type Link = {rect: PageRect, uri: string};

// Pages count from 1. Rects are fractions of the displayed page.
// `isBackground` selects one of two readers. Each has its own open documents and runs its calls in
// call order, and neither waits for the other.
export interface Spec extends TurboModule {
  getPageCount(isBackground: boolean, path: string): Promise<number>;
  getPageSize(
    isBackground: boolean,
    path: string,
    page: number,
  ): Promise<Dimensions>;
  renderPage(
    isBackground: boolean,
    path: string,
    page: number,
    region: PageRect,
    pixelSize: Dimensions,
    outputPath: string,
  ): Promise<void>;
  getPageWords(
    isBackground: boolean,
    path: string,
    page: number,
  ): Promise<Array<Word>>;
  getPageLinks(
    isBackground: boolean,
    path: string,
    page: number,
  ): Promise<Array<Link>>;
  closeDocuments(isBackground: boolean): Promise<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('PdfReader'): Spec);
