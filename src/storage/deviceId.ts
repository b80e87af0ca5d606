import uuid from 'react-native-uuid';
import type { EncryptedStorage, StorageKey } from './encryptedStorage';

const DEVICE_ID_KEY: StorageKey<string | null> = {
  name: 'device/id',
  defaultValue: null,
};

/** Returns a random id for this installation. */
export async function ensureDeviceId(
  storage: EncryptedStorage,
): Promise<string> {
  const deviceId = storage.getValue(DEVICE_ID_KEY) ?? uuid.v4();
  await storage.setValue(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
