// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

type Dimensions = {width: number, height: number};
type PageRect = {x: number, y: number, width: number, height: number};
type Word = {text: string, lineIndex: number, ...PageRect};
type Link = {rect: PageRect, uri: string};

// Pages count from 1. Rects are fractions of the displayed page. Calls run in call order.
export interface Spec extends TurboModule {
  getPageCount(path: string): Promise<number>;
  getPageSize(path: string, page: number): Promise<Dimensions>;
  renderPage(
    path: string,
    page: number,
    region: PageRect,
    pixelSize: Dimensions,
    outputPath: string,
  ): Promise<void>;
  getPageWords(path: string, page: number): Promise<Array<Word>>;
  getPageLinks(path: string, page: number): Promise<Array<Link>>;
  closeDocuments(): Promise<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('PdfReader'): Spec);
