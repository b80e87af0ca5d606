import { millisecondsInSecond } from 'date-fns/constants';
import { useClockValue } from './useClockValue';

const POLL_INTERVAL_MS = 250;

/** Returns the seconds until `deadlineMs`. It reads the clock, since timers stop in the background. */
export function useCountdown(deadlineMs: number): number {
  return useClockValue(now => {
    const remainingMs = deadlineMs - now.getTime();
    return Math.max(0, Math.ceil(remainingMs / millisecondsInSecond));
  }, POLL_INTERVAL_MS);
}
