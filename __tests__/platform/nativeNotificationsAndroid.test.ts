import notifee, { AlarmType } from 'react-native-notify-kit';
import { createNativeNotifications } from '../../src/platform/native/nativeNotifications';

it('passes the library’s Android validation with an alarm that fires in Doze mode', async () => {
  const createTriggerNotification = jest.fn(async () => undefined);
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-15T09:00Z'));
  jest.spyOn(notifee, 'native', 'get').mockReturnValue({
    getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
    getTriggerNotificationIds: async () => [],
    createChannel: async () => undefined,
    createTriggerNotification,
  });

  await createNativeNotifications().replaceSchedule([
    {
      id: 'first',
      timestamp: Date.parse('2027-01-15T10:00Z'),
      title: 'Title',
      body: 'Body',
    },
  ]);

  expect(createTriggerNotification.mock.lastCall).toMatchObject([
    {
      android: {
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        pressAction: { launchActivity: 'default' },
      },
    },
    { alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});
