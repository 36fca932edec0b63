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
        cwd: __dirname,
        // The target is relative, because Metro shares its transform cache between checkouts.
        alias: {[aliasPattern]: ([importPath]) => `./src/${importPath}`},
      },
    ],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
