import path from 'node:path';
import {buildBundle} from '../checkNative/bundles.mjs';
import {PLATFORMS, runReactNative} from '../checkNative/project.mjs';

const PACKAGE_DIRECTORY = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Returns the directory of each package that holds one of `filePaths`, as package-lock.json names it. */
export function listPackageDirectories(filePaths) {
  const directories = filePaths.map(
    filePath =>
      filePath.replaceAll(path.sep, '/').match(PACKAGE_DIRECTORY)?.[0],
  );
  return [...new Set(directories)].filter(Boolean).sort();
}

async function listAutolinkedPaths() {
  const {dependencies} = JSON.parse(await runReactNative('config'));
  return Object.values(dependencies)
    .filter(({platforms}) => PLATFORMS.some(platform => platforms[platform]))
    .map(({name}) => `node_modules/${name}`);
}

/** Resolves to the directory of each package that is autolinked or has a module in a release bundle. */
export async function listShippedPackages() {
  const filePaths = await listAutolinkedPaths();
  for (const platform of PLATFORMS) {
    const {sourcePaths} = await buildBundle(platform);
    filePaths.push(...sourcePaths);
  }
  return listPackageDirectories(filePaths);
}
