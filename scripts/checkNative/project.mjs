import {execFile} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {promisify} from 'node:util';

// npm runs scripts in the project's root, and every path in these checks is relative to it.
export const OUTPUT_DIRECTORY = '.cache/native';
export const ANDROID_DIRECTORY = 'android/app/src/main';
export const IOS_DIRECTORY = 'ios/Adduce';
export const PLATFORMS = ['android', 'ios'];

export const {resolve: resolveModule} = createRequire(import.meta.url);

export const readText = filePath => readFileSync(filePath, 'utf8');

export const readJson = filePath => JSON.parse(readText(filePath));

export const listFiles = (directory, ...extensions) =>
  readdirSync(directory, {recursive: true})
    .filter(name => extensions.includes(path.extname(name)))
    .map(name => path.join(directory, name));

/** Returns the first capture group of every match. */
export const findMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Resolves to the standard output. */
export async function runProgram(program, args) {
  const {stdout} = await promisify(execFile)(program, args, {
    maxBuffer: Infinity,
  }).catch(error => {
    throw new Error(`${error.message}${error.stdout ?? ''}`, {cause: error});
  });
  return stdout;
}

export const runReactNative = (...args) =>
  runProgram(process.execPath, ['node_modules/react-native/cli.js', ...args]);
