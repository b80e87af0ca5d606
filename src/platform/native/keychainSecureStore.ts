import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretName, SecureStore } from '../platform';

/** The iOS keychain survives an uninstall and these markers do not, so a secret without one is stale. */
const installMarkers = createAsyncStorage('installMarkers');

function getService(name: SecretName): string {
  return `app.lovage.${name}`;
}

export const keychainSecureStore: SecureStore = {
  async getSecret(name) {
    const service = getService(name);
    if ((await installMarkers.getItem(name)) === null) {
      await resetGenericPassword({ service });
      return null;
    }
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store secret "${name}"`);
    }
    await installMarkers.setItem(name, 'stored');
  },

  async removeSecret(name) {
    await resetGenericPassword({ service: getService(name) });
  },
};
