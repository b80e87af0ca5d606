import type { IsoDate } from '../helpers/dates';
import type { LocalNotification } from '../platform/notifications';
import type { Reminder } from './reminderSchedule';
import type { ReminderKind } from './reminderSettings';

/** Shown on the lock screen, so it names no symptom or supplement. */
export const REMINDER_TEXTS: Record<
  ReminderKind,
  Pick<LocalNotification, 'title' | 'body'>
> = {
  morning: {
    title: 'Your morning routine',
    body: 'Check it off when done.',
  },
  afternoon: {
    title: 'Your afternoon routine',
    body: 'Check it off when done.',
  },
  evening: {
    title: 'Your evening routine',
    body: 'Check it off when done.',
  },
  checkIn: {
    title: 'How are you today?',
    body: 'Take a minute to check in.',
  },
};

export function buildNotification({
  kind,
  date,
  timestamp,
}: Reminder): LocalNotification {
  return { id: `${kind}/${date}`, timestamp, ...REMINDER_TEXTS[kind] };
}

/** Returns the date of a check-in reminder, or undefined for any other `notificationId`. */
export function parseCheckInDate(notificationId: string): IsoDate | undefined {
  const [kind, date] = notificationId.split('/');
  return kind === 'checkIn' ? date : undefined;
}
