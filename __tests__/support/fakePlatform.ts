import { NotificationPressBuffer } from '../../src/platform/notifications';

export function createFakeSecureStore() {
  const secrets = new Map<string, string>();
  return {
    getSecret: async name => secrets.get(name) ?? null,
    setSecret: async (name, value) => void secrets.set(name, value),
    removeSecret: async name => void secrets.delete(name),
  };
}

/** A clock that changes only when a test assigns `time` or `timezone`. */
export function createFakeClock(
  time = '2027-01-15T09:00:00Z',
  timezone = 'UTC',
) {
  const clock = {
    time,
    timezone,
    getCurrentTime: () => new Date(clock.time),
    getTimezone: () => clock.timezone,
  };
  return clock;
}

/** `schedule` holds the pending notifications. A permission request ends as `isGrantedOnRequest`. */
export function createFakeNotifications({
  isGranted = false,
  isGrantedOnRequest = true,
} = {}) {
  const pressBuffer = new NotificationPressBuffer();
  const notifications = {
    isGranted,
    schedule: [],
    hasPermission: async () => notifications.isGranted,
    requestPermission: jest.fn(
      async () => (notifications.isGranted = isGrantedOnRequest),
    ),
    openSystemSettings: jest.fn(async () => undefined),
    replaceSchedule: jest.fn(
      async schedule => void (notifications.schedule = schedule),
    ),
    removeAllNotifications: async () => void (notifications.schedule = []),
    setPressListener: listener => pressBuffer.setListener(listener),
    pressNotification: id => pressBuffer.recordPress(id),
  };
  return notifications;
}

export function createFakePlatform(overrides = {}) {
  return {
    apiUrl: 'https://api.lovage.example',
    billing: {
      getPackages: jest.fn(async () => []),
      purchase: jest.fn(async () => null),
      restore: jest.fn(async () => null),
      getEntitlement: jest.fn(async () => null),
    },
    clock: createFakeClock(),
    fileSharing: {
      shareFile: jest.fn(async () => undefined),
      removeSharedFiles: jest.fn(async () => undefined),
    },
    haptics: { playFeedback: jest.fn() },
    notifications: createFakeNotifications(),
    secureStore: createFakeSecureStore(),
    splashScreen: { hideSplashScreen: jest.fn() },
    timePicker: {
      presentation: 'dialog',
      openDialog: jest.fn(),
      is24HourClock: () => false,
    },
    ...overrides,
  };
}
