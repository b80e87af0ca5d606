import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';
import type { Platform } from '../platform';
import { keychainSecureStore } from './keychainSecureStore';
import { nativeFileSharing } from './nativeFileSharing';
import { createNativeNotifications } from './nativeNotifications';
import { createNativeTimePicker } from './nativeTimePicker';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'impactLight',
} as const;

/** The adapters that release and debug builds share. */
export const nativeAdapters: Omit<Platform, 'apiUrl' | 'billing'> = {
  clock: { getCurrentTime: () => new Date(), getTimezone: getTimeZone },
  fileSharing: nativeFileSharing,
  haptics: { playFeedback: kind => trigger(HAPTIC_TYPES[kind]) },
  notifications: createNativeNotifications(),
  secureStore: keychainSecureStore,
  splashScreen: { hideSplashScreen: () => BootSplash.hide({ fade: true }) },
  timePicker: createNativeTimePicker(),
};
