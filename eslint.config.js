const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');
const hermesParser = require('hermes-eslint');

/** Libraries without a browser build. Only src/services may import them. */
const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@react-native-ml-kit/*',
    '@sayem314/react-native-keep-awake',
    '@sentry/*',
    'react-native-blob-util',
    'react-native-config',
    'react-native-device-info',
    'react-native-keychain',
    'react-native-pdf',
    'react-native-quick-base64',
    'react-native-quick-crypto',
    'react-native-share',
    'react-native-sqlite-storage',
    'react-native-zip-archive',
    '**/specs/*',
  ],
  message: 'Use it through an adapter in src/services.',
};

const SERVICE_ADAPTERS = {
  regex: '^services/(?!(errorCodes|abortSignal|fileUri)$)',
  message: 'Get services from useServices or the saga context.',
};

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|e2e|bench|companion)/|^node:',
  message: 'The app imports no development or Node code.',
};

const ALL_ICONS = {
  regex: '^lucide-react-native$',
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};

const OUTSIDE_DOMAIN = {
  regex:
    '^(react|@react|redux|@reduxjs|(assets|common|components|database|domain|hooks|http|localization|navigation|services|store|theme)/)|\\.\\./(assets|common|components|database|hooks|http|localization|navigation|services|store|theme)/',
  message: 'src/domain imports no React and nothing else from src.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {patterns: [DEVELOPMENT_CODE, ALL_ICONS, ...patterns]},
    ],
  };
}

const MISSING_IN_HERMES = 'Hermes does not implement it.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[
      'TextDecoder',
      'structuredClone',
      'WebAssembly',
      'Iterator',
      'Buffer',
    ].map(name => ({name, message: MISSING_IN_HERMES})),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Array', property: 'fromAsync'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'Segmenter'},
    ].map(restriction => ({...restriction, message: MISSING_IN_HERMES})),
  ],
  'no-restricted-syntax': [
    'error',
    {selector: 'Literal[regex.flags=/v/]', message: MISSING_IN_HERMES},
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
      message: 'Hermes has no iterator helpers: spread the iterator first.',
    },
    {
      selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
      message: 'The app has no browser code path: pass a fake from dev/.',
    },
  ],
};

const TEST_FILES = ['**/*.test.js', 'src/**/testing/**'];

module.exports = [
  {
    ignores: [
      '.cache/',
      'android/',
      'ios/',
      'server/',
      'test-results/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: {
      globals: {
        ...globals.es2021,
        performance: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    rules: {
      'no-bitwise': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: TEST_FILES,
    rules: {...hermesRules, ...restrictImports(), 'no-console': 'error'},
  },
  {
    files: ['src/**/*.js'],
    ignores: [...TEST_FILES, 'src/services/**'],
    rules: restrictImports(NATIVE_LIBRARIES, SERVICE_ADAPTERS),
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: restrictImports(NATIVE_LIBRARIES, OUTSIDE_DOMAIN),
  },
  {
    files: ['specs/**'],
    languageOptions: {parser: hermesParser},
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'no-undef': 'off',
    },
  },
  {
    files: [
      '*.config.js',
      '**/*.mjs',
      '{bench,companion,dev,e2e,scripts}/**',
      ...TEST_FILES,
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{bench,dev,e2e}/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['dev/testing/**', ...TEST_FILES],
    languageOptions: {globals: globals.jest},
  },
];
