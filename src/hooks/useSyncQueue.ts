import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useRef, useSyncExternalStore } from 'react';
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
import { getSyncQueueKey } from '../storage/syncQueueKey';
import { useStoredValue } from './useStoredValue';

export const STORAGE_FAILURE_MESSAGE =
  'We could not save this on your phone. Free up some space and try again.';

interface SyncActions {
  /** Resolves to whether the server has answered every pending write. Never rejects. */
  sendQueue: () => Promise<boolean>;
  /** Resolves once `write` is on disk. */
  enqueueWrite: (write: NewWrite) => Promise<void>;
  dismissRejection: (write: NewWrite) => Promise<void>;
  dismissNotice: (date: IsoDate) => Promise<void>;
}

interface SyncQueueControls extends SyncActions {
  queue: SyncQueue;
  unsentCount: number;
}

/** Does not subscribe to the queue. */
export function useSyncActions(): SyncActions {
  const runtime = useRuntime();
  const session = useSession();
  const { storage, clock } = runtime;
  const queueKey = getSyncQueueKey(session.accountId);
  const sendQueue = useCallback(
    () => sendPendingWrites(runtime, session),
    [runtime, session],
  );

  return {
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

/** Re-renders only when the result of `selectValue` changes by deep equality. */
export function useQueueSelector<Value>(
  selectValue: (queue: SyncQueue) => Value,
): Value {
  const { storage } = useRuntime();
  const queueKey = getSyncQueueKey(useSession().accountId);
  const valueRef = useRef<Value>(undefined);

  return useSyncExternalStore(storage.addListener, () => {
    const value = selectValue(storage.getValue(queueKey));
    valueRef.current = replaceEqualDeep(valueRef.current, value);
    return valueRef.current;
  });
}

/** Re-renders on every change to the queue. A component with a large subtree uses the two hooks above. */
export function useSyncQueue(): SyncQueueControls {
  const queue = useStoredValue(getSyncQueueKey(useSession().accountId));
  return {
    ...useSyncActions(),
    queue,
    unsentCount: queue.pendingWrites.length,
  };
}
