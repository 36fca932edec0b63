const path = require('node:path');

const SOURCE_DIRECTORIES = [
  'assets',
  'common',
  'components',
  'database',
  'domain',
  'hooks',
  'http',
  'localization',
  'navigation',
  'services',
  'store',
  'theme',
];

// An alias matches only with its slash, because `http` and `domain` are also Node built-in modules.
const aliasPattern = `^(${SOURCE_DIRECTORIES.join('|')})/(.+)`;

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          [aliasPattern]: ([importPath]) =>
            path.join(__dirname, 'src', importPath),
        },
      },
    ],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
