function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    transformIgnorePatterns: [
      'node_modules/(?!(@?react-native|@react-navigation|@noble|@shopify|@dr.pogodin|standard-navigation))',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}', '!**/*Android.test.ts']),
    createProject('android', ['**/allScreens.test.tsx', '**/*Android.test.ts']),
  ],
  testTimeout: 60_000,
};
