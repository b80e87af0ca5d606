import type { FileSharing, SecureStore } from '../../src/platform/platform';
import type { DevAdapters } from '../DevApp';
import { createBrowserNotifications } from './browserNotifications';
import { BrowserTimeWheel } from './BrowserTimeWheel';

const localSecureStore: SecureStore = {
  getSecret: name => Promise.resolve(localStorage.getItem(`keychain/${name}`)),
  setSecret(name, value) {
    localStorage.setItem(`keychain/${name}`, value);
    return Promise.resolve();
  },
  removeSecret(name) {
    localStorage.removeItem(`keychain/${name}`);
    return Promise.resolve();
  },
};

const downloadFileSharing: FileSharing = {
  shareFile({ fileName, mimeType, base64Content }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64Content}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
  removeSharedFiles: () => Promise.resolve(),
};

export const browserAdapters: DevAdapters = {
  apiUrl: `${location.origin}/api`,
  clock: {
    getCurrentTime: () => new Date(),
    getTimezone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  fileSharing: downloadFileSharing,
  haptics: { playFeedback: () => undefined },
  notifications: createBrowserNotifications(),
  secureStore: localSecureStore,
  splashScreen: { hideSplashScreen: () => Promise.resolve() },
  timePicker: {
    presentation: 'inline',
    TimeWheel: BrowserTimeWheel,
    is24HourClock: () => false,
  },
};
