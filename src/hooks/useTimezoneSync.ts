import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocalDay } from '../context/LocalDayContext';
import { updateAccount } from '../services/account.service';
import { useAccount } from './useAccount';

/** Sends the device's time zone when the account's differs. A failure is retried after the next account refetch. */
export function useTimezoneSync(): void {
  const queryClient = useQueryClient();
  const { timezone } = useLocalDay();
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate: sendUpdate } = useMutation({
    mutationFn: updateAccount,
    // The zone decides the server's "today" in every response.
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const isOutdated = account !== undefined && account.timezone !== timezone;

  useEffect(() => {
    if (isOutdated) {
      sendUpdate({ timezone });
    }
  }, [isOutdated, timezone, dataUpdatedAt, sendUpdate]);
}
