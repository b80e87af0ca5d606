import { EMPTY_QUEUE, type SyncQueue } from '../helpers/syncQueue';
import type { StorageKey } from './encryptedStorage';

/** The `account/` prefix keeps unsent writes through an expired session, for that account only. */
export function getSyncQueueKey(accountId: string): StorageKey<SyncQueue> {
  return { name: `account/${accountId}/syncQueue`, defaultValue: EMPTY_QUEUE };
}
