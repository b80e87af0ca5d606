import type { Platform } from '../platform/platform';
import {
  openEncryptedStorage,
  type EncryptedStorage,
} from '../storage/encryptedStorage';
import { openSessionStore, type SessionStore } from '../storage/sessionStore';
import { configureApiClient } from './apiClient';
import { CorrectedClock } from './correctedClock';
import { startDeviceCleanup } from './deviceCleanup';
import { connectQueryManagers } from './queryClient';

/** The objects that live as long as the app's process. */
export interface Runtime {
  platform: Platform;
  storage: EncryptedStorage;
  sessionStore: SessionStore;
  /** The clock for dates and `updatedAt`. `platform.clock` is the uncorrected one. */
  clock: CorrectedClock;
}

/** Reads the device only: start-up never waits for the network. */
export async function startRuntime(platform: Platform): Promise<Runtime> {
  const storage = await openEncryptedStorage(platform.secureStore);
  const sessionStore = await openSessionStore(platform.secureStore, storage);
  const clock = new CorrectedClock(platform.clock, storage);
  configureApiClient(platform.apiUrl, sessionStore, clock);
  connectQueryManagers();
  startDeviceCleanup(platform, sessionStore);
  return { platform, storage, sessionStore, clock };
}
