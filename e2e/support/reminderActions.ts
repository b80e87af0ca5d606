import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

const SCHEDULE_KEY = 'notifications/schedule';

export async function openReminders(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Reminders/);
}

export async function toggleReminder(page: Page, name: string) {
  await page.getByRole('switch', { name: `${name} reminder` }).click();
}

/** Sets the system's answer without a prompt. The app reads it on its next request, launch or resume. */
export async function setNotificationPermission(
  page: Page,
  permission: 'granted' | 'denied',
) {
  await page.evaluate(
    value => localStorage.setItem('notifications/permission', value),
    permission,
  );
}

/** Returns the pending notifications, earliest first. */
export function listPendingNotifications(page: Page) {
  return page.evaluate(
    key => JSON.parse(localStorage.getItem(key) ?? '[]'),
    SCHEDULE_KEY,
  );
}

/** Makes the earliest pending notification due, so that its banner appears. */
export async function deliverNextNotification(page: Page) {
  await expect.poll(() => listPendingNotifications(page)).not.toEqual([]);
  await page.evaluate(key => {
    const schedule = JSON.parse(localStorage.getItem(key));
    schedule[0].timestamp = 0;
    localStorage.setItem(key, JSON.stringify(schedule));
  }, SCHEDULE_KEY);
}
