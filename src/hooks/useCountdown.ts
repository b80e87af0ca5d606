import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the seconds until `deadlineMs`. It reads the clock, since timers stop in the background. */
export function useCountdown(deadlineMs: number): number {
  const { clock } = useRuntime();
  return useSyncExternalStore(subscribeToClock, () => {
    const remainingMs = deadlineMs - clock.getCurrentTime().getTime();
    return Math.max(0, Math.ceil(remainingMs / millisecondsInSecond));
  });
}
