const { availableParallelism } = require('node:os');

const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';

// These packages are published as untranspiled modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@formatjs',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transform: {
      // The preset's options, plus the engine that Metro names. Without it, Babel compiles everything to ES5.
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-worklets/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/emptyStyleSheet.ts',
      // Metro uses the source too. The CommonJS build makes its worklets capture the whole react-native module.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      // Metro resolves all three to the package's source. A mix of builds has two gesture registries.
      '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The default leaves one of two cores idle. With a cold cache every worker transforms React Native, so more gain little.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a file also loads React Native, which takes several seconds with a cold cache.
  testTimeout: 60_000,
};
