import { pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import {
  openReminders,
  setNotificationPermission,
  toggleReminder,
} from '../support/reminderActions';
import { captureScreen } from '../support/screenshots';

test('reminders', async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber());
  await openReminders(page);
  await captureScreen(page, 'reminders-off');

  await pressButton(page, 'Check-in 8:30 PM');
  await captureScreen(page, 'reminders-time');

  await pressButton(page, 'Set reminder');
  await pressButton(page, 'Don’t Allow');
  await captureScreen(page, 'reminders-denied');

  await pressButton(page, 'Open phone settings');
  await pressButton(page, 'Allow');
  await toggleReminder(page, 'Morning');
  await toggleReminder(page, 'Evening');
  await captureScreen(page, 'reminders-on');
});

test('reminders during a pause', async ({ page, backend, device }) => {
  const subscriber = await backend.createSubscriber();
  await subscriber.api.post('/plan/pause', {});
  await device.launchApp(subscriber);
  await setNotificationPermission(page, 'granted');
  await openReminders(page);
  await toggleReminder(page, 'Morning');
  await captureScreen(page, 'reminders-paused');
});
