import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Derives a value from the current time every `pollIntervalMs`, and renders only when it changes. */
export function useClockValue<Value extends boolean | number>(
  selectValue: (now: Date) => Value,
  pollIntervalMs: number,
): Value {
  const { clock } = useRuntime();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(listener, pollIntervalMs);
      return () => clearInterval(intervalId);
    },
    [pollIntervalMs],
  );

  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(clock.getCurrentTime()),
  );
}
