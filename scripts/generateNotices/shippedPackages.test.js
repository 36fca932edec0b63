import {listPackageDirectories} from './shippedPackages.mjs';

test.each([
  ['node_modules/uuid/dist/v5.js', 'node_modules/uuid'],
  ['node_modules/@babel/runtime/helpers/a.js', 'node_modules/@babel/runtime'],
  ['node_modules/a/node_modules/b/index.js', 'node_modules/a/node_modules/b'],
])('%s belongs to %s', (filePath, expectedDirectory) => {
  expect(listPackageDirectories([filePath])).toEqual([expectedDirectory]);
});

test('a file of the app belongs to no package', () => {
  expect(listPackageDirectories(['src/App.js'])).toEqual([]);
});
