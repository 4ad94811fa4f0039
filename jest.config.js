module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/screens/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|flatbush|flatqueue|ensure-string))',
  ],
  // The first test of a cold run also pays for Babel compiling React Native.
  testTimeout: 180_000,
};
