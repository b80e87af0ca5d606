import { useEffect, useState } from 'react';
import type { Platform } from '../platform/platform';
import { startRuntime, type Runtime } from '../services/runtime';

/** Returns the runtime once it has started. A failure is thrown to the nearest error boundary. */
export function useStartup(platform: Platform): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    void startRuntime(platform)
      .then(setRuntime, setError)
      .then(() => platform.splashScreen.hideSplashScreen());
  }, [platform]);

  if (error !== null) {
    throw error;
  }
  return runtime;
}
