import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { keychainSecureStore } from '../../src/platform/native/keychainSecureStore';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
  };
});

it('keeps each secret under its own name', async () => {
  await keychainSecureStore.setSecret('session', 'token');
  await keychainSecureStore.setSecret('storageKey', 'key');

  expect(await keychainSecureStore.getSecret('session')).toBe('token');
});

it('removes a secret', async () => {
  await keychainSecureStore.setSecret('session', 'token');
  await keychainSecureStore.removeSecret('session');

  expect(await keychainSecureStore.getSecret('session')).toBeNull();
});

it('ignores a secret from before a reinstall', async () => {
  await keychainSecureStore.setSecret('session', 'token');
  await createAsyncStorage('installMarkers').clear();

  expect(await keychainSecureStore.getSecret('session')).toBeNull();
});
