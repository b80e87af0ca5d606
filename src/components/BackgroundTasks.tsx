import { useDateChangeRefresh } from '../hooks/useDateChangeRefresh';
import { useReceiptSync } from '../hooks/useReceiptSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSyncWorker } from '../hooks/useSyncWorker';
import { useTimezoneSync } from '../hooks/useTimezoneSync';

/** Runs a signed-in user's effects. Their state changes re-render no screen. */
export function BackgroundTasks(): null {
  useTimezoneSync();
  useDateChangeRefresh();
  useReceiptSync();
  useSyncWorker();
  useReminderSync();
  return null;
}
