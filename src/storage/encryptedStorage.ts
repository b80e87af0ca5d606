import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { ChangeNotifier } from '../helpers/changeNotifier';
import type { SecureStore } from '../platform/platform';
import {
  decryptText,
  encryptText,
  generateEncryptionKey,
} from './storageCipher';

/**
 * A name's prefix sets the value's lifetime:
 * - `device/` stays until the app is uninstalled;
 * - `session/` is removed whenever a session ends;
 * - `account/<id>/` survives an expired session and is removed when that account signs out.
 */
type StoragePrefix = 'device/' | 'session/' | `account/${string}/`;
type StorageName = `${StoragePrefix}${string}`;

export interface StorageKey<Value> {
  name: StorageName;
  /** Returned while nothing is stored. Must be referentially stable. */
  defaultValue: Value;
}

export const ciphertextStorage = createAsyncStorage('lovage');

/**
 * JSON values, encrypted on disk and mirrored in memory. Reads are synchronous.
 * Writes run in order, and a value becomes visible only after it is on disk.
 */
export class EncryptedStorage extends ChangeNotifier {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly encryptionKey: string,
    private readonly values: Map<string, unknown>,
  ) {
    super();
  }

  getValue<Value>({ name, defaultValue }: StorageKey<Value>): Value {
    return this.values.has(name)
      ? (this.values.get(name) as Value)
      : defaultValue;
  }

  setValue<Value>(key: StorageKey<Value>, value: Value): Promise<void> {
    return this.updateValue(key, () => value);
  }

  /** `computeValue` receives the result of every earlier write, so concurrent updates all apply. */
  updateValue<Value>(
    key: StorageKey<Value>,
    computeValue: (currentValue: Value) => Value,
  ): Promise<void> {
    return this.enqueueWrite(async () => {
      const value = computeValue(this.getValue(key));
      await ciphertextStorage.setItem(
        key.name,
        encryptText(this.encryptionKey, JSON.stringify(value)),
      );
      this.values.set(key.name, value);
    });
  }

  removeValues(prefix: StorageName): Promise<void> {
    return this.enqueueWrite(async () => {
      const names = [...this.values.keys()].filter(name =>
        name.startsWith(prefix),
      );
      await ciphertextStorage.removeMany(names);
      names.forEach(name => this.values.delete(name));
    });
  }

  private enqueueWrite(performWrite: () => Promise<void>): Promise<void> {
    const write = this.lastWrite
      .then(performWrite)
      .then(() => this.notifyListeners());
    // The caller receives the failure; later writes still run.
    this.lastWrite = write.catch(() => undefined);
    return write;
  }
}

async function createEncryptionKey(secureStore: SecureStore): Promise<string> {
  // Values restored from another device's backup arrive without their key and cannot be read.
  await ciphertextStorage.clear();
  const encryptionKey = generateEncryptionKey();
  await secureStore.setSecret('storageKey', encryptionKey);
  return encryptionKey;
}

export async function openEncryptedStorage(
  secureStore: SecureStore,
): Promise<EncryptedStorage> {
  const encryptionKey =
    (await secureStore.getSecret('storageKey')) ??
    (await createEncryptionKey(secureStore));
  const ciphertexts = await ciphertextStorage.getMany(
    await ciphertextStorage.getAllKeys(),
  );

  const values = new Map<string, unknown>();
  for (const [name, ciphertext] of Object.entries(ciphertexts)) {
    try {
      values.set(
        name,
        JSON.parse(decryptText(encryptionKey, ciphertext ?? '')),
      );
    } catch {
      // A corrupt record cannot be recovered, and must not block every later launch.
      await ciphertextStorage.removeItem(name);
    }
  }
  return new EncryptedStorage(encryptionKey, values);
}
