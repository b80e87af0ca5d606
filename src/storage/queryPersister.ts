import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
} from '@tanstack/react-query-persist-client';
import type { EncryptedStorage, StorageKey } from './encryptedStorage';
import type { SessionStore } from './sessionStore';

const RECORD_PREFIX = 'session/queryCache/';

type StoredQuery = DehydratedState['queries'][number];

interface QueryRecord extends Pick<PersistedClient, 'buster' | 'timestamp'> {
  query: StoredQuery;
}

/** Names are stored unencrypted, so they hold an index and not the query key. */
function getRecordKey(index: number): StorageKey<QueryRecord | null> {
  return { name: `${RECORD_PREFIX}${index}`, defaultValue: null };
}

function readRecords(storage: EncryptedStorage, startIndex = 0): QueryRecord[] {
  const record = storage.getValue(getRecordKey(startIndex));
  return record === null
    ? []
    : [record, ...readRecords(storage, startIndex + 1)];
}

/** Structural sharing keeps the identity of data that did not change. */
function listChangedIndexes(
  previousQueries: StoredQuery[],
  queries: StoredQuery[],
): number[] {
  const length = Math.max(previousQueries.length, queries.length);
  return Array.from({ length }, (_value, index) => index).filter(
    index =>
      queries[index]?.queryHash !== previousQueries[index]?.queryHash ||
      queries[index]?.state.data !== previousQueries[index]?.state.data,
  );
}

/**
 * Creates the persister of the current session's query cache. Encryption blocks the JavaScript
 * thread in proportion to its input, so each query has its own record, written when its data changes.
 */
export function createQueryPersister(
  storage: EncryptedStorage,
  sessionStore: SessionStore,
): Persister {
  const session = sessionStore.getSession();
  let storedQueries: StoredQuery[] = [];

  return {
    async persistClient({ buster, timestamp, clientState: { queries } }) {
      // A response can arrive after its session has ended.
      if (sessionStore.getSession() !== session) {
        return;
      }
      const previousQueries = storedQueries;
      storedQueries = queries;
      const writes = listChangedIndexes(previousQueries, queries).map(index => {
        const query = queries[index];
        return storage.setValue(
          getRecordKey(index),
          query === undefined ? null : { buster, timestamp, query },
        );
      });
      try {
        await Promise.all(writes);
      } catch {
        // The next cache event repeats the writes.
        storedQueries = previousQueries;
      }
    },

    restoreClient() {
      const records = readRecords(storage);
      const [firstRecord] = records;
      storedQueries = records.map(({ query }) => query);
      return (
        firstRecord && {
          buster: firstRecord.buster,
          timestamp: firstRecord.timestamp,
          clientState: { queries: storedQueries, mutations: [] },
        }
      );
    },

    removeClient() {
      storedQueries = [];
      return storage.removeValues(RECORD_PREFIX);
    },
  };
}
