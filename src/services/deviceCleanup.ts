import type { Platform } from '../platform/platform';
import type { SessionStore } from '../storage/sessionStore';

/**
 * Removes what a session leaves outside the encrypted storage: shared files and notifications.
 * It also runs at launch, which completes a cleanup that failed or that process death interrupted.
 */
export function startDeviceCleanup(
  { fileSharing, notifications }: Platform,
  sessionStore: SessionStore,
): void {
  function cleanUpDevice(): void {
    void fileSharing.removeSharedFiles();
    if (sessionStore.getSession() === null) {
      void notifications.removeAllNotifications();
    }
  }

  cleanUpDevice();
  sessionStore.addListener(cleanUpDevice);
}
