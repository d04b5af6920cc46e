// A phone far from the Alps exposes code that confuses its time zone with a destination's.
process.env.TZ ??= 'America/Toronto';

const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  'immer',
  'lucide-react-native',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/unmountAfterEach.js'],
  transform: {'^.+\\.(jsx|mjs)$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // On two cores, a cold start compiles React Native and builds the dev server's place index.
  testTimeout: 180000,
};
