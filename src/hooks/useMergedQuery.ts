import {
  useQuery,
  type QueryFunction,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  selectLocalWrites,
  type LocalWrites,
  type WriteKind,
} from '../helpers/syncQueue';
import { useIsSubscribed } from './useEntitlement';
import { useQueueSelector } from './useSyncQueue';

/** The part of a query result that `QueryContent` reads. */
export interface DerivedQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Runs a subscriber's query and merges the queue's writes of `writeKinds` into its data. `mergeWrites` must be referentially stable. */
export function useMergedQuery<Fetched, Merged>(
  queryKey: QueryKey,
  queryFn: QueryFunction<Fetched>,
  writeKinds: WriteKind[],
  mergeWrites: (fetched: Fetched, writes: LocalWrites) => Merged,
): DerivedQuery<Merged> {
  const writes = useQueueSelector(queue =>
    selectLocalWrites(queue, writeKinds),
  );
  const { data, error, isPaused, refetch } = useQuery({
    queryKey,
    queryFn,
    enabled: useIsSubscribed(),
  });
  const mergedData = useMemo(
    () => (data === undefined ? undefined : mergeWrites(data, writes)),
    [data, writes, mergeWrites],
  );
  return { data: mergedData, error, isPaused, refetch };
}
