jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

beforeEach(() =>
  require('../../src/storage/encryptedStorage').ciphertextStorage.clear(),
);

// Registers the `afterEach` that unmounts, which must run before the two below.
require('@testing-library/react-native').configure({
  asyncUtilTimeout: 15_000,
});
require('./queryTimerCleanup');
require('./consoleGuard');
