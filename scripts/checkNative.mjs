// Checks the tablet build without Xcode or the Android SDK. Usage: checkNative.mjs [check name…]
import {mkdir, rm} from 'node:fs/promises';
import {checkAutolinking} from './checkNative/autolinking.mjs';
import {checkBundles} from './checkNative/bundles.mjs';
import {checkCodegen} from './checkNative/codegen.mjs';
import {OUTPUT_DIRECTORY} from './checkNative/project.mjs';
import {checkSyntax} from './checkNative/syntax.mjs';
import {checkXcodeProject} from './checkNative/xcodeProject.mjs';

/** Each check resolves to a list of error messages. */
const CHECKS = {
  syntax: checkSyntax,
  xcode: checkXcodeProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  bundles: checkBundles,
};

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find(name => !Object.hasOwn(CHECKS, name));
if (unknownName) {
  console.error(
    `Unknown check "${unknownName}"; expected ${Object.keys(CHECKS).join(', ')}`,
  );
  process.exit(2);
}

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await mkdir(OUTPUT_DIRECTORY, {recursive: true});

for (const name of requestedNames.length > 0
  ? requestedNames
  : Object.keys(CHECKS)) {
  const errors = await CHECKS[name]().catch(error => [error.message]);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
