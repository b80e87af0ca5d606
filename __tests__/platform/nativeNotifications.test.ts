import { Linking, Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createNativeNotifications } from '../../src/platform/native/nativeNotifications';

const NOW = Date.parse('2027-01-15T09:00Z');
const HOUR_MS = 3_600_000;
const timestampById = new Map();

/** Replaces only the native module, so the library's own validation checks every argument. */
const nativeModule = {
  getTriggerNotificationIds: async () => [...timestampById.keys()],
  createTriggerNotification: jest.fn(async ({ id }, { timestamp }) =>
    timestampById.set(id, timestamp),
  ),
  cancelTriggerNotification: async id => timestampById.delete(id),
  cancelAllNotifications: async () => timestampById.clear(),
  getNotificationSettings: jest.fn(),
  getInitialNotification: jest.fn(async () => null),
};

function buildNotification(id, timestamp = NOW + HOUR_MS) {
  return { id, timestamp, title: 'Title', body: 'Body' };
}

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  timestampById.clear();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  jest.spyOn(notifee, 'native', 'get').mockReturnValue(nativeModule);
  jest.spyOn(notifee, 'onForegroundEvent');
  jest.spyOn(notifee, 'onBackgroundEvent');
  notifications = createNativeNotifications();
});

describe('replaceSchedule', () => {
  it('cancels a trigger that left the schedule', async () => {
    await notifications.replaceSchedule([buildNotification('first')]);
    await notifications.replaceSchedule([buildNotification('second')]);

    expect([...timestampById.keys()]).toEqual(['second']);
  });

  it('moves a trigger whose time changed', async () => {
    await notifications.replaceSchedule([buildNotification('first')]);
    await notifications.replaceSchedule([
      buildNotification('first', NOW + 2 * HOUR_MS),
    ]);

    expect(timestampById.get('first')).toBe(Date.parse('2027-01-15T11:00Z'));
  });

  it('creates an unchanged trigger once per launch', async () => {
    timestampById.set('first', NOW + HOUR_MS);

    await notifications.replaceSchedule([buildNotification('first')]);
    await notifications.replaceSchedule([buildNotification('first')]);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('skips a timestamp that has passed', async () => {
    await notifications.replaceSchedule([
      buildNotification('past', NOW),
      buildNotification('future'),
    ]);

    expect([...timestampById.keys()]).toEqual(['future']);
  });

  it('recovers after a failure', async () => {
    const schedule = [buildNotification('first')];
    nativeModule.createTriggerNotification.mockRejectedValueOnce(
      new Error('Busy'),
    );
    await expect(notifications.replaceSchedule(schedule)).rejects.toThrow(
      'Busy',
    );

    await notifications.replaceSchedule(schedule);

    expect([...timestampById.keys()]).toEqual(['first']);
  });

  it('leaves nothing when a removal follows it before it completes', async () => {
    await Promise.all([
      notifications.replaceSchedule([buildNotification('first')]),
      notifications.removeAllNotifications(),
    ]);

    expect(timestampById.size).toBe(0);
  });
});

it.each([
  ['AUTHORIZED', false, true],
  ['AUTHORIZED', true, false],
  ['DENIED', false, false],
  ['NOT_DETERMINED', false, false],
])(
  'reads status %s with isChannelBlocked %s as %s',
  async (status, isChannelBlocked, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    jest.spyOn(notifee, 'isChannelBlocked').mockResolvedValue(isChannelBlocked);

    expect(await notifications.hasPermission()).toBe(expected);
  },
);

it.each([
  ['ios', Linking, 'openSettings'],
  ['android', notifee, 'openNotificationSettings'],
])(
  'opens the system settings on %s',
  async (operatingSystem, module, methodName) => {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    const openSettings = jest.spyOn(module, methodName).mockResolvedValue();

    await notifications.openSystemSettings();

    expect(openSettings).toHaveBeenCalled();
  },
);

it.each([
  ['onForegroundEvent', 'PRESS', [['first']]],
  ['onBackgroundEvent', 'PRESS', [['first']]],
  ['onBackgroundEvent', 'DELIVERED', []],
])(
  'passes %s of type %s to the listener as %j',
  async (methodName, type, expectedCalls) => {
    const listener = jest.fn();
    notifications.setPressListener(listener);
    const [handleEvent] = notifee[methodName].mock.lastCall;

    await handleEvent({
      type: EventType[type],
      detail: { notification: { id: 'first' } },
    });

    expect(listener.mock.calls).toEqual(expectedCalls);
  },
);

it('delivers the press that launched the app', async () => {
  nativeModule.getInitialNotification.mockResolvedValueOnce({
    notification: { id: 'first' },
  });

  const notificationId = await new Promise(resolve =>
    notifications.setPressListener(resolve),
  );

  expect(notificationId).toBe('first');
});

it('reads the launch press once for successive listeners', () => {
  notifications.setPressListener(jest.fn());
  notifications.setPressListener(jest.fn());

  expect(nativeModule.getInitialNotification).toHaveBeenCalledTimes(1);
});
