// Writes the open-source notices of Settings: the npm packages that ship, and the native libraries.
import {readdirSync, writeFileSync} from 'node:fs';
import {readJson, readText} from './checkNative/project.mjs';
import {NATIVE_LIBRARIES} from './generateNotices/nativeLibraries.mjs';
import {listShippedPackages} from './generateNotices/shippedPackages.mjs';

const OUTPUT_PATH = 'src/assets/notices.json';
const LICENCE_DIRECTORY = 'scripts/generateNotices/licences';
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a tablet. */
const readParagraphs = path =>
  readText(path)
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function describePackage(directory) {
  return {
    name: directory.split('node_modules/').at(-1),
    licence: readJson(`${directory}/package.json`).license ?? 'See text',
    text: readdirSync(directory, {withFileTypes: true})
      .filter(entry => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
      .map(entry => readParagraphs(`${directory}/${entry.name}`))
      .join('\n\n'),
  };
}

function describeNativeLibrary({name, licence, notice, path, text}) {
  if (text) {
    return {name, licence, text};
  }
  const terms = readParagraphs(path ?? `${LICENCE_DIRECTORY}/${licence}.txt`);
  return {name, licence, text: notice ? `${notice}\n\n${terms}` : terms};
}

function buildNotices(packages) {
  const texts = [...new Set(packages.map(({text}) => text))].filter(Boolean);
  const notices = new Map(
    packages.map(({name, licence, text}) => [
      name + text,
      {name, licence, textIndex: text ? texts.indexOf(text) : null},
    ]),
  );
  return {packages: [...notices.values()], texts};
}

const notices = buildNotices(
  [
    ...NATIVE_LIBRARIES.map(describeNativeLibrary),
    ...(await listShippedPackages()).map(describePackage),
  ].sort((first, second) => first.name.localeCompare(second.name, 'en')),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 1)}\n`);
console.log(`Wrote ${notices.packages.length} notices to ${OUTPUT_PATH}`);
