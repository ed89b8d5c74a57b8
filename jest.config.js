const path = require('node:path');

const gestureHandlerSource = path.join(
  path.dirname(require.resolve('react-native-gesture-handler/package.json')),
  'src',
);

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/release/'],
    resolver: 'react-native-worklets/jest/resolver',
    // The release build runs the React Compiler, whose memoization decides what renders.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/app/failOnConsoleError.ts'],
    // ReanimatedSwipeable's worklets compile only from source, and all three must share one instance.
    moduleNameMapper: {
      '^react-native-gesture-handler$': gestureHandlerSource,
      '^react-native-gesture-handler/jest-utils$': `${gestureHandlerSource}/jestUtils`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${gestureHandlerSource}/components/ReanimatedSwipeable`,
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of the routes transforms the whole app when the cache is cold.
  testTimeout: 300_000,
};
