import {
  ciphertextStorage,
  openEncryptedStorage,
} from '../../src/storage/encryptedStorage';
import { createFakeSecureStore } from '../support/fakePlatform';

const NOTE_KEY = { name: 'session/note', defaultValue: null };
const COUNT_KEY = { name: 'device/count', defaultValue: 0 };

async function createStorage() {
  const secureStore = createFakeSecureStore();
  return {
    storage: await openEncryptedStorage(secureStore),
    reopenStorage: () => openEncryptedStorage(secureStore),
  };
}

it('keeps a value across a restart', async () => {
  const { storage, reopenStorage } = await createStorage();
  await storage.setValue(NOTE_KEY, { text: 'jalapeño 🌶' });

  expect((await reopenStorage()).getValue(NOTE_KEY)).toEqual({
    text: 'jalapeño 🌶',
  });
});

it('writes no plain text to disk', async () => {
  const { storage } = await createStorage();
  await storage.setValue(NOTE_KEY, 'psyllium');

  expect(atob(await ciphertextStorage.getItem(NOTE_KEY.name))).not.toContain(
    'psyllium',
  );
});

it('applies every concurrent update', async () => {
  const { storage } = await createStorage();

  await Promise.all(
    [1, 2, 3].map(() => storage.updateValue(COUNT_KEY, count => count + 1)),
  );

  expect(storage.getValue(COUNT_KEY)).toBe(3);
});

it('does not expose a value whose write failed', async () => {
  const { storage } = await createStorage();
  jest
    .spyOn(ciphertextStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(storage.setValue(COUNT_KEY, 1)).rejects.toThrow('ENOSPC');

  expect(storage.getValue(COUNT_KEY)).toBe(0);
});

it('accepts a write after a failed one', async () => {
  const { storage } = await createStorage();
  jest
    .spyOn(ciphertextStorage, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await Promise.allSettled([
    storage.setValue(COUNT_KEY, 1),
    storage.setValue(COUNT_KEY, 2),
  ]);

  expect(storage.getValue(COUNT_KEY)).toBe(2);
});

it('starts empty when the values are restored without their key', async () => {
  const { storage } = await createStorage();
  await storage.setValue(NOTE_KEY, 'psyllium');

  const restoredStorage = await openEncryptedStorage(createFakeSecureStore());

  expect(restoredStorage.getValue(NOTE_KEY)).toBeNull();
});

it('keeps the other values when one record is corrupt', async () => {
  const { storage, reopenStorage } = await createStorage();
  await ciphertextStorage.setItem(NOTE_KEY.name, 'corrupt');
  await storage.setValue(COUNT_KEY, 3);

  expect((await reopenStorage()).getValue(COUNT_KEY)).toBe(3);
});

it('removes a corrupt record', async () => {
  const { reopenStorage } = await createStorage();
  await ciphertextStorage.setItem(NOTE_KEY.name, 'corrupt');

  await reopenStorage();

  expect(await ciphertextStorage.getAllKeys()).toEqual([]);
});
