import {existsSync} from 'node:fs';
import path from 'node:path';
import xcodeJson from '@bacons/xcode/json';
import {IOS_DIRECTORY, listFiles, readJson, readText} from './project.mjs';

const findObjects = (objects, type) =>
  Object.values(objects).filter(({isa}) => isa === type);

function getBuildPhasePaths(objects, phaseType) {
  const [target] = findObjects(objects, 'PBXNativeTarget');
  const phase = target.buildPhases
    .map(id => objects[id])
    .find(({isa}) => isa === phaseType);
  return phase.files.map(id =>
    path.join('ios', objects[objects[id].fileRef].path),
  );
}

function checkMembership(objects, phaseType, expectedPaths) {
  const memberPaths = getBuildPhasePaths(objects, phaseType);
  return [
    ...expectedPaths
      .filter(filePath => !memberPaths.includes(filePath))
      .map(filePath => `${filePath} is not in the target's ${phaseType}`),
    ...memberPaths
      .filter(filePath => !existsSync(filePath))
      .map(
        filePath =>
          `${filePath} is in the target's ${phaseType} but does not exist`,
      ),
  ];
}

function checkVersion(objects) {
  const {version} = readJson('package.json');
  return findObjects(objects, 'XCBuildConfiguration')
    .map(({buildSettings}) => buildSettings.MARKETING_VERSION ?? version)
    .filter(marketingVersion => marketingVersion !== version)
    .map(
      value =>
        `MARKETING_VERSION is ${value}, expected ${version} from package.json`,
    );
}

export async function checkXcodeProject() {
  const {objects} = xcodeJson.parse(
    readText(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`),
  );
  return [
    ...checkMembership(
      objects,
      'PBXSourcesBuildPhase',
      listFiles(IOS_DIRECTORY, '.swift', '.m', '.mm'),
    ),
    ...checkMembership(objects, 'PBXResourcesBuildPhase', [
      ...listFiles(IOS_DIRECTORY, '.storyboard', '.xcassets', '.xcprivacy'),
      ...listFiles('src/assets', '.ttf', '.adduce'),
    ]),
    ...checkVersion(objects),
  ];
}
