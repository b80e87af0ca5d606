import {
  useQuery,
  type QueryFunction,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SyncQueue } from '../helpers/syncQueue';
import { useIsSubscribed } from './useEntitlement';
import { useSyncQueue } from './useSyncQueue';

/** The part of a query result that `QueryContent` reads. */
export interface DerivedQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Runs a subscriber's query and merges the sync queue into its data. `mergeQueue` must be referentially stable. */
export function useMergedQuery<Fetched, Merged>(
  queryKey: QueryKey,
  queryFn: QueryFunction<Fetched>,
  mergeQueue: (fetched: Fetched, queue: SyncQueue) => Merged,
): DerivedQuery<Merged> {
  const { queue } = useSyncQueue();
  const { data, error, isPaused, refetch } = useQuery({
    queryKey,
    queryFn,
    enabled: useIsSubscribed(),
  });
  const mergedData = useMemo(
    () => (data === undefined ? undefined : mergeQueue(data, queue)),
    [data, queue, mergeQueue],
  );
  return { data: mergedData, error, isPaused, refetch };
}
