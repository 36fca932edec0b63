const NODE_TEST_DIRECTORIES = [
  'bench',
  'companion',
  'dev',
  'scripts',
  'src/database',
  'src/domain',
  'src/http',
  'src/store',
].map(directory => `<rootDir>/${directory}/`);

// Packages that are published as ES modules, JSX or Flow, which Jest cannot load as they are.
const TRANSFORMED_PACKAGES = [
  '@noble',
  '@scure',
  'age-encryption',
  'compress-commons',
  'crc32-stream',
  'is-stream',
  'tinypool',
  'zip-stream',
  'uuid',
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
];

const BABEL_TRANSFORM = [
  'babel-jest',
  {
    plugins: [
      '@babel/plugin-transform-dynamic-import',
      'babel-plugin-transform-import-meta',
    ],
  },
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  moduleNameMapper: {
    '^pdfjs-dist/legacy/build/pdf\\.mjs$':
      '<rootDir>/dev/testing/jest/pdfjs.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: NODE_TEST_DIRECTORIES.map(
        directory => `${directory}**/*.test.{js,mjs}`,
      ),
      transform: {'\\.m?js$': BABEL_TRANSFORM},
      setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/setupServices.js'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.js'],
      testPathIgnorePatterns: NODE_TEST_DIRECTORIES,
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        ...sharedConfig.moduleNameMapper,
        '\\.svg$': '<rootDir>/dev/testing/jest/svg.js',
      },
      transform: {'\\.(m?js|tsx?)$': BABEL_TRANSFORM},
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/dev/testing/jest/setupServices.js',
        '<rootDir>/dev/testing/jest/setupReactNative.js',
      ],
    },
  ],
};
