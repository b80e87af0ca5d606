import { useTimezoneSync } from '../hooks/useAccount';
import { useDateChangeRefresh } from '../hooks/useDateChangeRefresh';
import { useReceiptSync } from '../hooks/useReceiptSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSyncWorker } from '../hooks/useSyncWorker';

/** Runs a signed-in user's effects. It is a leaf, so their state changes re-render nothing else. */
export function BackgroundTasks(): null {
  useTimezoneSync();
  useDateChangeRefresh();
  useReceiptSync();
  useSyncWorker();
  useReminderSync();
  return null;
}
