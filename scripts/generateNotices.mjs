// Writes the open-source notices of Settings from the production packages in package-lock.json.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';

const PROJECT_URL = new URL('../', import.meta.url);
const OUTPUT_PATH = 'src/assets/notices.json';
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
const FONT = {
  name: 'Poppins',
  licence: 'OFL-1.1',
  path: 'src/assets/fonts/OFL.txt',
};

const resolvePath = path => new URL(path, PROJECT_URL);
const readText = path => readFileSync(resolvePath(path), 'utf8');

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a tablet. */
const readParagraphs = path =>
  readText(path)
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function readLicenceText(directory) {
  return readdirSync(resolvePath(directory), {withFileTypes: true})
    .filter(entry => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
    .map(entry => readParagraphs(`${directory}/${entry.name}`))
    .join('\n\n');
}

/** Optional packages are binaries for the build machine, which differ from one machine to the next. */
function listProductionPackages() {
  const {packages} = JSON.parse(readText('package-lock.json'));
  return Object.entries(packages)
    .filter(
      ([directory, {dev, optional, devOptional}]) =>
        directory && !dev && !optional && !devOptional,
    )
    .map(([directory, {license}]) => ({
      name: directory.split('node_modules/').at(-1),
      licence: license ?? 'See text',
      text: readLicenceText(directory),
    }));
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
    ...listProductionPackages(),
    {...FONT, text: readParagraphs(FONT.path)},
  ].sort((first, second) => first.name.localeCompare(second.name, 'en')),
);
writeFileSync(
  resolvePath(OUTPUT_PATH),
  `${JSON.stringify(notices, null, 1)}\n`,
);
console.log(`Wrote ${notices.packages.length} notices to ${OUTPUT_PATH}`);
