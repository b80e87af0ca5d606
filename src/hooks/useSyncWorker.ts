import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_KEYS } from '../constants/queryKeys';
import { getRetryDelayMs } from '../helpers/syncQueue';
import { useChangeEffect } from './useChangeEffect';
import { useForegroundEffect } from './useForegroundEffect';
import { useIsOnline } from './useIsOnline';
import { useSyncQueue } from './useSyncQueue';

/** Calls `sendQueue`, with backoff, until it succeeds. Returns a function that stops the retries. */
function startSending(sendQueue: () => Promise<boolean>): () => void {
  let isStopped = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function attemptSend(retryIndex: number): Promise<void> {
    const isComplete = await sendQueue();
    if (!isComplete && !isStopped) {
      timeoutId = setTimeout(
        () => void attemptSend(retryIndex + 1),
        getRetryDelayMs(retryIndex),
      );
    }
  }

  void attemptSend(0);
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };
}

/** Sends the queue at launch, after a write, on reconnect and on foreground. */
export function useSyncWorker(): void {
  const queryClient = useQueryClient();
  const { queue, sendQueue } = useSyncQueue();
  const { pendingWrites, syncedWrites } = queue;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && pendingWrites.length > 0) {
      return startSending(sendQueue);
    }
  }, [isOnline, pendingWrites, sendQueue]);
  useForegroundEffect(() => void sendQueue());
  useChangeEffect(
    syncedWrites,
    () => void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.trends }),
  );
}
