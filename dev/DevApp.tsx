import { useEffect, useState, type ReactElement } from 'react';
import { App } from '../src/App';
import type { Clock, Platform } from '../src/platform/platform';
import { fetchDevServerState } from './devServer';
import { loadDevSettings, updateDevSettings } from './devSettings';
import { FakeBilling } from './fakeBilling';

export type DevAdapters = Omit<Platform, 'billing'>;

/** Starts from the last known offset of the development server's clock, so start-up works offline. */
async function createDevClock({ apiUrl, clock }: DevAdapters): Promise<Clock> {
  let { clockOffsetMs } = await loadDevSettings();

  async function refreshOffset(): Promise<void> {
    ({ clockOffsetMs } = await fetchDevServerState(apiUrl));
    await updateDevSettings({ clockOffsetMs });
  }
  refreshOffset().catch(() => undefined);

  return {
    getCurrentTime: () =>
      new Date(clock.getCurrentTime().getTime() + clockOffsetMs),
    getTimezone: () => clock.getTimezone(),
  };
}

/** Runs `App` on `adapters`, with the fake store and the development server's clock. */
export function DevApp({
  adapters,
}: {
  adapters: DevAdapters;
}): ReactElement | null {
  const [platform, setPlatform] = useState<Platform | null>(null);

  useEffect(() => {
    void createDevClock(adapters).then(clock =>
      setPlatform({ ...adapters, clock, billing: new FakeBilling(clock) }),
    );
  }, [adapters]);

  return platform && <App platform={platform} />;
}
