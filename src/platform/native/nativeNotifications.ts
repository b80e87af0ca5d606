import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { BRAND_COLORS } from '../../constants/colors';
import {
  NotificationPressBuffer,
  type LocalNotification,
  type Notifications,
} from '../notifications';

const CHANNEL_ID = 'reminders';
/** The library throws for a timestamp that has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 100;

async function hasPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function createTrigger({
  timestamp,
  ...content
}: LocalNotification): Promise<void> {
  if (timestamp < Date.now() + MIN_LEAD_TIME_MS) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL_ID,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        color: BRAND_COLORS.leafDark,
        pressAction: { id: 'default', launchActivity: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Fires in Doze mode without the exact alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Applies changes to the library's triggers one at a time, so the last call decides the result. */
class TriggerScheduler {
  private lastOperation: Promise<void> = Promise.resolve();
  /** Starts empty, so each launch recreates every trigger: Android drops alarms on a force stop. */
  private readonly createdTimestampById = new Map<string, number>();

  replaceSchedule(notifications: LocalNotification[]): Promise<void> {
    return this.enqueueOperation(() => this.reconcileTriggers(notifications));
  }

  removeAllNotifications(): Promise<void> {
    return this.enqueueOperation(() => notifee.cancelAllNotifications());
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.lastOperation = this.lastOperation.then(operation, operation);
    return this.lastOperation;
  }

  private async reconcileTriggers(
    notifications: LocalNotification[],
  ): Promise<void> {
    const pendingIds = await notifee.getTriggerNotificationIds();
    const expectedIds = notifications.map(({ id }) => id);
    for (const staleId of pendingIds.filter(id => !expectedIds.includes(id))) {
      await notifee.cancelTriggerNotification(staleId);
    }

    const changedNotifications = notifications.filter(
      ({ id, timestamp }) =>
        !pendingIds.includes(id) ||
        this.createdTimestampById.get(id) !== timestamp,
    );
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Reminders',
      importance: AndroidImportance.DEFAULT,
      sound: 'default',
    });
    for (const notification of changedNotifications) {
      await createTrigger(notification);
      this.createdTimestampById.set(notification.id, notification.timestamp);
    }
  }
}

/** Subscribes to presses in the foreground, in the background and at launch. */
function createPressListenerSetter(): Notifications['setPressListener'] {
  const pressBuffer = new NotificationPressBuffer();
  let foregroundSubscription: Promise<void> | undefined;

  function recordPress(notification: Notification | undefined): void {
    if (notification?.id !== undefined) {
      pressBuffer.recordPress(notification.id);
    }
  }

  function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      recordPress(detail.notification);
    }
    return Promise.resolve();
  }

  /** Runs once, because Android keeps returning the activity's launch notification. */
  async function subscribeToForegroundPresses(): Promise<void> {
    notifee.onForegroundEvent(event => void handleEvent(event));
    recordPress((await notifee.getInitialNotification())?.notification);
  }

  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressBuffer.setListener(listener);
    foregroundSubscription ??= subscribeToForegroundPresses();
  };
}

/** Call once, while the entry module loads: Android delivers background events without mounting the app. */
export function createNativeNotifications(): Notifications {
  const scheduler = new TriggerScheduler();

  return {
    hasPermission,
    requestPermission: () =>
      notifee.requestPermission({ badge: false }).then(hasPermission),
    // The library's method does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    replaceSchedule: notifications => scheduler.replaceSchedule(notifications),
    removeAllNotifications: () => scheduler.removeAllNotifications(),
    setPressListener: createPressListenerSetter(),
  };
}
