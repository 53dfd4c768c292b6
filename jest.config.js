const SOURCE_PACKAGES = [
  '(@?react-native[^/]*)',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  '@notifee',
  '@ronradtke',
  '@reduxjs',
  'immer',
  'jsonc-parser',
  'lodash-es',
  'lucide-react-native',
  'marked',
  'nativewind',
  'otpauth',
  'react-freeze',
  'react-redux',
  'standard-navigation',
  'yaml',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testEnvironment: './dev/testing/jest-environment.js',
  resolver: './dev/testing/jest-resolver.js',
  // Jest matches these subpaths against the package's `./*/*` export; Node and Metro do not.
  moduleNameMapper: {
    '^chrono-node/(\\w+)$':
      '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1/index.js',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/jest-setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${SOURCE_PACKAGES.join('|')})/)`],
  // The first test of a file includes Babel's work when the cache is empty.
  testTimeout: 120_000,
};
