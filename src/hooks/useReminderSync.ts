import { useCallback, useEffect } from 'react';
import { useLocalDay } from '../context/LocalDayContext';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import { buildNotification } from '../notifications/reminderNotification';
import { useForegroundEffect } from './useForegroundEffect';
import { useReminderNavigation } from './useReminderNavigation';
import { useReminderScheduleBuilder } from './useReminderSchedule';

const FAILURE_MESSAGE =
  'We could not update your reminders. We will try again next time you open Lovage.';

/** Keeps the system's pending notifications equal to the schedule, and opens a pressed reminder. */
export function useReminderSync(): void {
  const { platform, sessionStore } = useRuntime();
  const { today, timezone } = useLocalDay();
  const showToast = useToast();
  const buildSchedule = useReminderScheduleBuilder();

  const reconcileReminders = useCallback(() => {
    const schedule = buildSchedule();
    // An effect can still run between the end of the session and the unmount.
    if (schedule === null || sessionStore.getSession() === null) {
      return;
    }
    platform.notifications
      .replaceSchedule(schedule.map(buildNotification))
      .catch(() => showToast(FAILURE_MESSAGE, 'error'));
  }, [buildSchedule, platform, sessionStore, showToast]);

  useEffect(reconcileReminders, [reconcileReminders, today, timezone]);
  useForegroundEffect(reconcileReminders);
  useReminderNavigation();
}
