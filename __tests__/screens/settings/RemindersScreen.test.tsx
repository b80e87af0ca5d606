import { render, screen } from '@testing-library/react-native';
import { RemindersRow } from '../../../src/components/reminders/RemindersRow';
import { RemindersScreen } from '../../../src/screens/settings/RemindersScreen';
import { createFakeNotifications } from '../../support/fakePlatform';
import { arrangeReminders } from '../../support/reminderBuilders';
import { createProviders } from '../../support/render';
import { pressButton, pressControl } from '../../support/screenActions';
import { FREE_MEMBER } from '../../support/subscriptionBuilders';

async function renderReminders(options = {}, element = <RemindersScreen />) {
  const { wrapper, platform, runtime } = await createProviders(
    await arrangeReminders(options),
  );
  await render(element, { wrapper });
  return { ...platform, storage: runtime.storage };
}

async function enableReminder(name) {
  await pressControl('switch', name);
  await screen.findByRole('switch', { name, checked: true });
}

it('requests permission only for the first reminder', async () => {
  const { notifications } = await renderReminders({
    notifications: createFakeNotifications(),
  });

  await enableReminder('Check-in reminder');
  await enableReminder('Evening reminder');

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('links to system settings after a denial', async () => {
  const { notifications } = await renderReminders({
    notifications: createFakeNotifications({ isGrantedOnRequest: false }),
  });

  await enableReminder('Check-in reminder');
  await pressButton('Open phone settings');

  expect(notifications.openSystemSettings).toHaveBeenCalled();
});

it('turns a reminder on at the time chosen in the dialog', async () => {
  const { timePicker } = await renderReminders();
  timePicker.openDialog.mockImplementation((_time, onConfirm) =>
    onConfirm({ hour: 7, minute: 5 }),
  );

  await pressButton(/^Check-in 8:30 PM/);

  expect(await screen.findByText('Tomorrow at 7:05 AM')).toBeOnTheScreen();
});

it('explains an enabled slot that has no supplement', async () => {
  await renderReminders({ timeByKind: { morning: '08:00', evening: '18:00' } });

  expect(await screen.findByText(/^Quiet until/)).toHaveTextContent(/morning/);
});

it('reports a failed save', async () => {
  const { storage } = await renderReminders();
  await screen.findByRole('switch', { name: 'Check-in reminder' });
  jest.spyOn(storage, 'updateValue').mockRejectedValue(new Error('Disk full'));

  await pressControl('switch', 'Check-in reminder');

  expect(
    await screen.findByText(/could not save that reminder/),
  ).toBeOnTheScreen();
});

it('offers a subscription to a free member', async () => {
  await renderReminders(FREE_MEMBER);

  expect(
    await screen.findByRole('button', { name: 'See subscriptions' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Off', {}],
  ['2 reminders on', { timeByKind: { morning: '08:00', checkIn: '20:30' } }],
  [
    'Turned off in phone settings',
    {
      timeByKind: { checkIn: '20:30' },
      notifications: createFakeNotifications(),
    },
  ],
  ['Included with a subscription', FREE_MEMBER],
])('summarizes the settings as "%s"', async (expectedSummary, options) => {
  await renderReminders(options, <RemindersRow />);

  expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
});
