import { useQuery } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import type { DateRange } from '../helpers/dateRanges';
import { selectLocalWrites } from '../helpers/syncQueue';
import { mergeCheckIns, type CheckInHistory } from '../helpers/trackingRecords';
import { fetchCheckIns } from '../services/checkIn.service';
import type { DerivedQuery } from './useMergedQuery';
import { useQueueSelector } from './useSyncQueue';

/** Check-ins that cover `range`. Makes a request only when `range` starts before `recentHistory`. */
export function useCheckInRange(
  range: DateRange,
  recentHistory: CheckInHistory,
): DerivedQuery<CheckInHistory> {
  const requiresRequest = range.startDate < recentHistory.startDate;
  const writes = useQueueSelector(queue =>
    selectLocalWrites(queue, requiresRequest ? ['checkIn'] : []),
  );
  const rangeQuery = useQuery({
    queryKey: [...QUERY_KEYS.trends, 'checkIns', range],
    queryFn: ({ signal }) => fetchCheckIns(range, signal),
    select: list => mergeCheckIns(list, writes),
    enabled: requiresRequest,
    meta: { isMemoryOnly: true },
  });
  return requiresRequest
    ? rangeQuery
    : {
        data: recentHistory,
        error: null,
        isPaused: false,
        refetch: rangeQuery.refetch,
      };
}
