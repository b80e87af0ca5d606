import { useCallback } from 'react';
import { usePlatform } from '../context/RuntimeContext';
import {
  buildReminderSchedule,
  type Reminder,
} from '../notifications/reminderSchedule';
import { useCheckIns } from './useCheckIns';
import { useDailyLogs } from './useDailyLogs';
import { useEntitlement, useSubscriptionStatus } from './useEntitlement';
import { useHasNotificationPermission } from './useHasNotificationPermission';
import { usePlan } from './usePlan';
import { useReminderSettings } from './useReminderSettings';
import { useSupplements } from './useSupplements';

/** Undefined while the subscription or the permission is unknown. */
function useCanNotify(): boolean | undefined {
  const { data: entitlement } = useEntitlement();
  const status = useSubscriptionStatus();
  const hasPermission = useHasNotificationPermission();

  if (entitlement === undefined || status === 'unverified') {
    return undefined;
  }
  return status === 'active' && hasPermission;
}

/**
 * Returns a function that builds the schedule at the time of the call, or null while it is unknown.
 * Its identity changes with the settings and the tracking data.
 */
export function useReminderScheduleBuilder(): () => Reminder[] | null {
  // The uncorrected clock, because the system delivers notifications by it.
  const { clock } = usePlatform();
  const canNotify = useCanNotify();
  const settings = useReminderSettings();
  const checkIns = useCheckIns().data?.checkIns;
  const supplements = useSupplements().data;
  const logs = useDailyLogs().data;
  const resumeDate = usePlan().data?.pause.resumeDate ?? null;

  return useCallback(() => {
    if (!canNotify) {
      return canNotify === undefined ? null : [];
    }
    return buildReminderSchedule({
      settings,
      now: clock.getCurrentTime(),
      timezone: clock.getTimezone(),
      checkIns: checkIns ?? [],
      supplements: supplements ?? [],
      logs: logs ?? [],
      resumeDate,
    });
  }, [canNotify, settings, clock, checkIns, supplements, logs, resumeDate]);
}
