import type { Page } from '@playwright/test';
import { signOut } from './support/accountActions';
import { pressButton } from './support/actions';
import { answerRequiredFields } from './support/checkInActions';
import { expect, test } from './support/fixtures';
import {
  deliverNextNotification,
  listPendingNotifications,
  openReminders,
  setNotificationPermission,
  toggleReminder,
} from './support/reminderActions';

function expectNextTime(page: Page, time: string) {
  return expect
    .poll(async () => (await listPendingNotifications(page))[0]?.timestamp)
    .toBe(Date.parse(time));
}

async function enableCheckInReminder(page: Page) {
  await setNotificationPermission(page, 'granted');
  await toggleReminder(page, 'Check-in');
  await expectNextTime(page, '2027-01-04T20:30-05:00');
}

test.beforeEach(async ({ page, backend, device }) => {
  await device.launchApp(await backend.createSubscriber());
  await openReminders(page);
});

test('a chosen time is scheduled after permission is granted', async ({
  page,
}) => {
  await pressButton(page, 'Check-in 8:30 PM');
  await page.getByRole('option', { name: '9', exact: true }).click();
  await pressButton(page, 'Set reminder');
  await pressButton(page, 'Allow');

  await expect(page.getByText('Today at 9:30 PM')).toBeVisible();
  await expectNextTime(page, '2027-01-04T21:30-05:00');
});

test('a denied reminder starts once it is allowed in system settings', async ({
  page,
}) => {
  await toggleReminder(page, 'Check-in');
  await pressButton(page, 'Don’t Allow');
  await pressButton(page, 'Open phone settings');
  expect(await listPendingNotifications(page)).toEqual([]);

  await pressButton(page, 'Allow');

  await expectNextTime(page, '2027-01-04T20:30-05:00');
});

test('a pressed check-in reminder opens the form', async ({ page }) => {
  await enableCheckInReminder(page);

  await deliverNextNotification(page);
  await pressButton(page, /^How are you today/);

  await expect(
    page.getByRole('button', { name: 'Save check-in' }),
  ).toBeVisible();
});

test('a check-in from a cold start press cancels that day’s reminder', async ({
  page,
}) => {
  await enableCheckInReminder(page);

  await page.goto('/?notification=checkIn/2027-01-04');
  await answerRequiredFields(page);
  await pressButton(page, 'Save check-in');

  await expectNextTime(page, '2027-01-05T20:30-05:00');
});

test('signing out leaves no reminder', async ({ page }) => {
  await enableCheckInReminder(page);

  await pressButton(page, 'Back');
  await signOut(page);

  await expect.poll(() => listPendingNotifications(page)).toEqual([]);
});
