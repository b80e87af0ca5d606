module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|@shopify|@dr.pogodin|standard-navigation))',
  ],
};
