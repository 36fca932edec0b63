import path from 'node:path';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {Language, Parser} from 'web-tree-sitter';
import {
  ANDROID_DIRECTORY,
  IOS_DIRECTORY,
  listFiles,
  readText,
  resolveModule,
} from './project.mjs';

async function createSourceParser(languageName) {
  const grammarPath = resolveModule(
    `tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
  );
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  return text => {
    let node = parser.parse(text).rootNode;
    if (!node.hasError) {
      return;
    }
    while (node.children.some(child => child.hasError)) {
      node = node.children.find(child => child.hasError);
    }
    throw new Error(`syntax error at line ${node.startPosition.row + 1}`);
  };
}

const parseXml = text =>
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    text,
    'text/xml',
  );

/** No npm package parses Objective-C++; the codegen check compares its method signatures instead. */
export async function checkSyntax() {
  await Parser.init();
  const parsers = {
    '.kt': await createSourceParser('kotlin'),
    '.swift': await createSourceParser('swift'),
    '.json': JSON.parse,
    '.plist': parseXml,
    '.storyboard': parseXml,
    '.xcprivacy': parseXml,
    '.xcscheme': parseXml,
    '.xml': parseXml,
  };
  return [ANDROID_DIRECTORY, IOS_DIRECTORY, `${IOS_DIRECTORY}.xcodeproj`]
    .flatMap(directory => listFiles(directory, ...Object.keys(parsers)))
    .flatMap(filePath => {
      try {
        parsers[path.extname(filePath)](readText(filePath));
        return [];
      } catch (error) {
        return [`${filePath}: ${error.message}`];
      }
    });
}
