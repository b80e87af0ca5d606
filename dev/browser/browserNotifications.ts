import {
  NotificationPressBuffer,
  type LocalNotification,
  type Notifications,
} from '../../src/platform/notifications';
import { loadDevSettings } from '../devSettings';
import { showNotificationBanner, showPermissionAlert } from './systemOverlays';

/** "granted" or "denied". Absent until the user has answered the prompt. */
const PERMISSION_KEY = 'notifications/permission';
/** The pending notifications as JSON. */
const SCHEDULE_KEY = 'notifications/schedule';
const DELIVERY_POLL_INTERVAL_MS = 500;

function hasPermission(): Promise<boolean> {
  return Promise.resolve(localStorage.getItem(PERMISSION_KEY) === 'granted');
}

async function promptForPermission(
  title: string,
  message: string,
): Promise<void> {
  const isGranted = await showPermissionAlert(title, message);
  localStorage.setItem(PERMISSION_KEY, isGranted ? 'granted' : 'denied');
}

function readSchedule(): LocalNotification[] {
  return JSON.parse(
    localStorage.getItem(SCHEDULE_KEY) ?? '[]',
  ) as LocalNotification[];
}

function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
  return Promise.resolve();
}

/** Shows the earliest notification if its time has come on the development clock. */
async function deliverDueNotification(
  pressBuffer: NotificationPressBuffer,
): Promise<void> {
  const { clockOffsetMs } = await loadDevSettings();
  const [notification, ...laterNotifications] = readSchedule();
  if (notification && notification.timestamp <= Date.now() + clockOffsetMs) {
    await replaceSchedule(laterNotifications);
    showNotificationBanner(notification, () =>
      pressBuffer.recordPress(notification.id),
    );
  }
}

/** Keeps its state in `localStorage`. Opening `/?notification=<id>` is a cold start from a press. */
export function createBrowserNotifications(): Notifications {
  const pressBuffer = new NotificationPressBuffer();
  let deliveryIntervalId: number | undefined;

  const launchId = new URLSearchParams(location.search).get('notification');
  if (launchId !== null) {
    pressBuffer.recordPress(launchId);
  }

  return {
    hasPermission,
    async requestPermission() {
      if (localStorage.getItem(PERMISSION_KEY) === null) {
        await promptForPermission(
          'Allow Lovage to send you notifications?',
          'You can change this later in your phone’s settings.',
        );
      }
      return hasPermission();
    },
    async openSystemSettings() {
      await promptForPermission(
        'Phone settings',
        'Allow notifications from Lovage?',
      );
      // Leaving the system settings resumes the app.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    replaceSchedule(notifications) {
      // Delivery starts with the first schedule, which drops what was due while the page was closed.
      deliveryIntervalId ??= window.setInterval(
        () => void deliverDueNotification(pressBuffer),
        DELIVERY_POLL_INTERVAL_MS,
      );
      return replaceSchedule(notifications);
    },
    removeAllNotifications: () => replaceSchedule([]),
    setPressListener: listener => pressBuffer.setListener(listener),
  };
}
