import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readJson,
  resolveModule,
  runProgram,
  runReactNative,
} from './project.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEVELOPMENT_FILE =
  /^(bench|companion|dev|e2e|scripts)[\\/]|^src[\\/].*(\.test\.js$|[\\/]testing[\\/])/;

function compileBundle(bundlePath) {
  const packageDirectory = path.dirname(
    resolveModule('hermes-compiler/package.json'),
  );
  const hermesc = path.join(
    packageDirectory,
    'hermesc',
    HERMESC_PATHS[process.platform],
  );
  return runProgram(hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}

/** Writes the release bundle of `platform`. Resolves to its path and the paths of its modules. */
export async function buildBundle(platform) {
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  const bundlePath = path.join(OUTPUT_DIRECTORY, `index.${platform}.bundle`);
  await runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const {sources} = readJson(`${bundlePath}.map`);
  return {
    bundlePath,
    sourcePaths: sources.map(source => path.relative('.', source)),
  };
}

async function checkBundle(platform) {
  const {bundlePath, sourcePaths} = await buildBundle(platform);
  await compileBundle(bundlePath);
  return sourcePaths
    .filter(source => DEVELOPMENT_FILE.test(source))
    .map(source => `the ${platform} release bundle contains ${source}`);
}

/** Builds each release bundle as Xcode and Gradle do, and compiles it to Hermes bytecode. */
export async function checkBundles() {
  const errors = [];
  for (const platform of PLATFORMS) {
    errors.push(...(await checkBundle(platform)));
  }
  return errors;
}
