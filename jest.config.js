/** Packages that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee/react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'nanoid',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test/app'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // The first render in a file includes Babel's transformation of lazily required modules.
  testTimeout: 60_000,
};
