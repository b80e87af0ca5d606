import { useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import type { StorageKey } from '../storage/encryptedStorage';

export function useStoredValue<Value>(key: StorageKey<Value>): Value {
  const { storage } = useRuntime();
  return useSyncExternalStore(storage.addListener, () => storage.getValue(key));
}
