import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import type { DateRange } from '../helpers/dateRanges';
import { mergeCheckIns, type CheckInHistory } from '../helpers/trackingRecords';
import { fetchCheckIns } from '../services/checkIn.service';
import { useCheckIns } from './useCheckIns';
import type { DerivedQuery } from './useMergedQuery';
import { useSyncQueue } from './useSyncQueue';

/** Check-ins that cover `range`. Makes a request only when `range` starts before the recent history. */
export function useCheckInRange(
  range: DateRange,
): DerivedQuery<CheckInHistory> {
  const { queue } = useSyncQueue();
  const recentQuery = useCheckIns();
  const requiresRequest =
    recentQuery.data !== undefined &&
    range.startDate < recentQuery.data.startDate;
  const rangeQuery = useQuery({
    queryKey: [...QUERY_KEYS.trends, 'checkIns', range],
    queryFn: ({ signal }) => fetchCheckIns(range, signal),
    select: list => mergeCheckIns(list, queue),
    enabled: requiresRequest,
    meta: { isMemoryOnly: true },
  });
  return requiresRequest ? rangeQuery : recentQuery;
}
