import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import type { IsoDate } from '../helpers/dates';
import {
  addWrite,
  removeNotice,
  removeRejection,
  type NewWrite,
  type SyncQueue,
} from '../helpers/syncQueue';
import { sendPendingWrites } from '../services/syncSender';
import { getSyncQueueKey } from '../storage/syncQueueStore';
import { useStoredValue } from './useStoredValue';

export const STORAGE_FAILURE_MESSAGE =
  'We could not save this on your phone. Free up some space and try again.';

interface SyncQueueControls {
  queue: SyncQueue;
  unsentCount: number;
  /** Resolves to whether the server has answered every pending write. Never rejects. */
  sendQueue: () => Promise<boolean>;
  /** Resolves once `write` is on disk. */
  enqueueWrite: (write: NewWrite) => Promise<void>;
  dismissRejection: (write: NewWrite) => Promise<void>;
  dismissNotice: (date: IsoDate) => Promise<void>;
}

export function useSyncQueue(): SyncQueueControls {
  const runtime = useRuntime();
  const session = useSession();
  const { storage, clock } = runtime;
  const queueKey = getSyncQueueKey(session.accountId);
  const queue = useStoredValue(queueKey);
  const sendQueue = useCallback(
    () => sendPendingWrites(runtime, session),
    [runtime, session],
  );

  return {
    queue,
    unsentCount: queue.pendingWrites.length,
    sendQueue,
    enqueueWrite: write =>
      storage.updateValue(queueKey, current =>
        addWrite(current, write, clock.getCurrentTime(), clock.getTimezone()),
      ),
    dismissRejection: write =>
      storage.updateValue(queueKey, current => removeRejection(current, write)),
    dismissNotice: date =>
      storage.updateValue(queueKey, current => removeNotice(current, date)),
  };
}
