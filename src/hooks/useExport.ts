import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalDay } from '../context/LocalDayContext';
import { useRuntime } from '../context/RuntimeContext';
import { useToast } from '../context/ToastContext';
import type { IsoDate } from '../helpers/dates';
import type { SharedFile } from '../platform/platform';
import { getErrorMessage } from '../services/apiError';
import {
  fetchDataExport,
  fetchDoctorSummary,
} from '../services/export.service';
import { useSyncQueue } from './useSyncQueue';

type FetchFile = (date: IsoDate) => Promise<SharedFile>;

function useShareFile(): (fetchFile: FetchFile) => Promise<void> {
  const { platform, sessionStore } = useRuntime();
  const { today } = useLocalDay();

  return async fetchFile => {
    const session = sessionStore.getSession();
    const file = await fetchFile(today);
    // A file that arrives after sign-out must not reach the phone's next user.
    if (sessionStore.getSession() === session) {
      await platform.fileSharing.shareFile(file);
    }
  };
}

/** Sends the queue, then shares the export. With unsent writes it shares only when `canOmitUnsent` is set. */
export function useDataExport(): UseMutationResult<
  'shared' | 'incomplete',
  Error,
  { canOmitUnsent: boolean }
> {
  const { sendQueue } = useSyncQueue();
  const shareFile = useShareFile();

  return useMutation({
    async mutationFn({ canOmitUnsent }) {
      const isQueueSent = await sendQueue();
      if (!isQueueSent && !canOmitUnsent) {
        return 'incomplete';
      }
      await shareFile(fetchDataExport);
      return 'shared';
    },
  });
}

export function useShareDoctorSummary(): UseMutationResult<void, Error, void> {
  const { sendQueue } = useSyncQueue();
  const shareFile = useShareFile();
  const showToast = useToast();

  return useMutation({
    async mutationFn() {
      const isQueueSent = await sendQueue();
      await shareFile(fetchDoctorSummary);
      if (!isQueueSent) {
        showToast(
          'This summary leaves out entries that are still only on this phone.',
          'error',
        );
      }
    },
    onError: error => showToast(getErrorMessage(error), 'error'),
  });
}
