import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { EncryptedStorage, StorageKey } from './encryptedStorage';
import type { SessionStore } from './sessionStore';

const QUERY_CACHE_KEY: StorageKey<string | null> = {
  name: 'session/queryCache',
  defaultValue: null,
};

/**
 * Every cache event requests a write, such as each keystroke of a search, and encryption blocks
 * the JavaScript thread. Structural sharing keeps the identity of data that did not change.
 */
function skipUnchangedWrites(persister: Persister): Persister {
  let previousValues: unknown[] = [];

  return {
    ...persister,
    persistClient(client) {
      const values = client.clientState.queries.map(({ state }) => state.data);
      const isUnchanged =
        values.length === previousValues.length &&
        values.every((value, index) => value === previousValues[index]);
      previousValues = values;
      return isUnchanged ? undefined : persister.persistClient(client);
    },
  };
}

/** Creates the persister of the current session's query cache. */
export function createQueryPersister(
  storage: EncryptedStorage,
  sessionStore: SessionStore,
): Persister {
  const session = sessionStore.getSession();

  async function storeCache(serializedCache: string | null): Promise<void> {
    // Writes are throttled, so one can arrive after its session has ended.
    if (sessionStore.getSession() === session) {
      await storage.setValue(QUERY_CACHE_KEY, serializedCache);
    }
  }

  const persister = createAsyncStoragePersister({
    storage: {
      getItem: () => storage.getValue(QUERY_CACHE_KEY),
      setItem: (_name, serializedCache) => storeCache(serializedCache),
      removeItem: () => storeCache(null),
    },
  });
  return skipUnchangedWrites(persister);
}
