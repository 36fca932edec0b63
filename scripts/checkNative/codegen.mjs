import {existsSync} from 'node:fs';
import path from 'node:path';
import {
  ANDROID_DIRECTORY,
  findMatches,
  IOS_DIRECTORY,
  listFiles,
  OUTPUT_DIRECTORY,
  readJson,
  readText,
  runReactNative,
} from './project.mjs';

const {codegenConfig} = readJson('package.json');

const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};

const removeWhitespace = text => text.replace(/\s+/g, '');

async function generateCode(platform, expectedPath) {
  const directory = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  const log = await runReactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    directory,
  );
  const generatedPath = path.join(directory, expectedPath);
  // The command exits with 0 after an error in a spec.
  if (!existsSync(generatedPath)) {
    throw new Error(`codegen did not write ${generatedPath}:\n${log}`);
  }
  return generatedPath;
}

/** `void run(String path, double page)` → `run(path: String, page: Double)` */
function toKotlinSignature(javaSignature) {
  const [, name, parameters] = javaSignature.match(/(\w+)\((.*)\)/);
  const kotlinParameters = [...parameters.matchAll(/(\w+) (\w+)/g)].map(
    ([, type, parameterName]) =>
      `${parameterName}: ${KOTLIN_TYPES[type] ?? type}`,
  );
  return `${name}(${kotlinParameters.join(', ')})`;
}

async function checkAndroidModules() {
  const javaDirectory = await generateCode(
    'android',
    'android/app/build/generated/source/codegen/java',
  );
  const sources = listFiles(ANDROID_DIRECTORY, '.kt').map(filePath =>
    removeWhitespace(readText(filePath)).replaceAll(',)', ')'),
  );
  const specNames = listFiles('specs', '.js').map(
    filePath => `${path.parse(filePath).name}Spec`,
  );

  return listFiles(javaDirectory, '.java').flatMap(specPath => {
    const specName = path.parse(specPath).name;
    if (!specNames.includes(specName)) {
      return [];
    }
    const implementation =
      sources.find(source => source.includes(`:${specName}(`)) ?? '';
    const errors = findMatches(
      readText(specPath),
      /public abstract (\w+ \w+\(.*\));/g,
    )
      .map(toKotlinSignature)
      .filter(
        signature =>
          !implementation.includes(
            removeWhitespace(`override fun ${signature}`),
          ),
      )
      .map(
        signature => `no Kotlin subclass of ${specName} overrides ${signature}`,
      );
    if (!sources.some(source => source.includes(`${specName}.NAMEto::`))) {
      errors.push(`${specName} is not registered in AdducePackage.kt`);
    }
    return errors;
  });
}

async function checkIosModules() {
  const {name, ios} = codegenConfig;
  const header = readText(
    await generateCode(
      'ios',
      `build/generated/ios/ReactCodegen/${name}/${name}.h`,
    ),
  );
  const sources = listFiles(IOS_DIRECTORY, '.mm').map(readText);
  const findImplementation = className =>
    sources.find(source => source.includes(`@implementation ${className}\n`));

  const moduleErrors = [
    ...header.matchAll(/@protocol Native(\w+)Spec (.*?)@end/gs),
  ].flatMap(([, moduleName, protocol]) => {
    const implementation = findImplementation(ios.modulesProvider[moduleName]);
    if (!implementation) {
      return [
        `codegenConfig.ios.modulesProvider has no existing class for ${moduleName}`,
      ];
    }
    return findMatches(protocol, /(- \(.*?);/gs)
      .map(removeWhitespace)
      .filter(
        signature =>
          !removeWhitespace(implementation).includes(`${signature}{`),
      )
      .map(
        signature =>
          `the iOS module ${moduleName} does not implement ${signature}`,
      );
  });
  const componentErrors = Object.values(ios.componentProvider)
    .filter(className => !findImplementation(className))
    .map(
      className =>
        `codegenConfig.ios.componentProvider names the missing class ${className}`,
    );
  return [...moduleErrors, ...componentErrors];
}

/** Generates the interfaces of specs/ and compares the in-repo modules with them. */
export async function checkCodegen() {
  return [...(await checkAndroidModules()), ...(await checkIosModules())];
}
