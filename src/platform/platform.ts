import type { Billing } from './billing';
import type { Notifications } from './notifications';
import type { TimePicker } from './timePicker';

export interface Clock {
  getCurrentTime(): Date;
  /** The current IANA zone. Hermes' `Date` keeps the launch zone after travel, so dates use this one. */
  getTimezone(): string;
}

export type SecretName = 'session' | 'storageKey';

export interface SecureStore {
  getSecret(name: SecretName): Promise<string | null>;
  setSecret(name: SecretName, value: string): Promise<void>;
  removeSecret(name: SecretName): Promise<void>;
}

export interface SharedFile {
  /** With its extension, and without a directory. */
  fileName: string;
  mimeType: string;
  base64Content: string;
}

export interface FileSharing {
  /** Opens the system share sheet. Also resolves when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copies that `shareFile` has not deleted yet. */
  removeSharedFiles(): Promise<void>;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success'): void;
}

export interface SplashScreen {
  hideSplashScreen(): Promise<void>;
}

/** Everything that depends on the device. An entry point passes it to `App`. */
export interface Platform {
  apiUrl: string;
  billing: Billing;
  clock: Clock;
  fileSharing: FileSharing;
  haptics: Haptics;
  notifications: Notifications;
  secureStore: SecureStore;
  splashScreen: SplashScreen;
  timePicker: TimePicker;
}
