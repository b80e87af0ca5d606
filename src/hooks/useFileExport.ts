import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalDay } from '../context/LocalDayContext';
import { usePlatform } from '../context/RuntimeContext';
import type { IsoDate } from '../helpers/dates';
import type { SharedFile } from '../platform/platform';
import { useSyncQueue } from './useSyncQueue';

export type FetchFile = (date: IsoDate) => Promise<SharedFile>;

interface FileExport {
  /** The number of queued writes that an attempt failed to send. The next attempt omits them. */
  omittedCount: number;
  isPending: boolean;
  error: Error | null;
  startExport: (onShared: () => void) => void;
  /** Also discards a download in flight. */
  resetExport: () => void;
}

/** Sends the sync queue, downloads a file and opens the share sheet. */
export function useFileExport(fetchFile: FetchFile): FileExport {
  const { fileSharing } = usePlatform();
  const { today } = useLocalDay();
  const { sendQueue, unsentCount } = useSyncQueue();
  const [hasSendFailed, setHasSendFailed] = useState(false);

  const download = useMutation({
    async mutationFn() {
      const isQueueSent = await sendQueue();
      return isQueueSent || hasSendFailed ? fetchFile(today) : null;
    },
  });
  const share = useMutation({
    mutationFn: (file: SharedFile) => fileSharing.shareFile(file),
  });

  function startExport(onShared: () => void): void {
    // React Query drops this callback on reset and unmount, so no file is shared after sign-out.
    download.mutate(undefined, {
      onSuccess(file) {
        if (file === null) {
          setHasSendFailed(true);
        } else {
          share.mutate(file, { onSuccess: onShared });
        }
      },
    });
  }

  function resetExport(): void {
    download.reset();
    share.reset();
    setHasSendFailed(false);
  }

  return {
    omittedCount: hasSendFailed ? unsentCount : 0,
    isPending: download.isPending || share.isPending,
    error: download.error ?? share.error,
    startExport,
    resetExport,
  };
}
