import {readdirSync} from 'node:fs';
import {PLATFORMS, readJson, runReactNative} from './project.mjs';

const ANDROID_ONLY_PACKAGES = ['@react-native-ml-kit/text-recognition'];

const hasNativeCode = packageName =>
  packageName !== 'react-native' &&
  readdirSync(`node_modules/${packageName}`).some(name =>
    name.endsWith('.podspec'),
  );

export async function checkAutolinking() {
  const {dependencies} = JSON.parse(await runReactNative('config'));
  const packageNames = Object.keys(
    readJson('package.json').dependencies,
  ).filter(hasNativeCode);
  return packageNames.flatMap(packageName =>
    PLATFORMS.flatMap(platform => {
      const isLinked = Boolean(dependencies[packageName]?.platforms[platform]);
      const isExpected =
        platform === 'android' || !ANDROID_ONLY_PACKAGES.includes(packageName);
      return isLinked === isExpected
        ? []
        : [
            `${packageName} must ${isExpected ? '' : 'not '}be linked on ${platform}`,
          ];
    }),
  );
}
