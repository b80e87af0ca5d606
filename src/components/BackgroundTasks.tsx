import type { ReactElement } from 'react';
import { useTimezoneSync } from '../hooks/useAccount';
import { useDateChangeRefresh } from '../hooks/useDateChangeRefresh';
import { useReceiptSync } from '../hooks/useReceiptSync';
import { useReminderSync } from '../hooks/useReminderSync';
import { useSyncWorker } from '../hooks/useSyncWorker';
import { CheckInNoticeSheet } from './checkIn/CheckInNoticeSheet';

/** Runs a signed-in user's effects and shows their warnings. Their state changes re-render no screen. */
export function BackgroundTasks(): ReactElement {
  useTimezoneSync();
  useDateChangeRefresh();
  useReceiptSync();
  useSyncWorker();
  useReminderSync();
  return <CheckInNoticeSheet />;
}
