import type { CheckInHistory, LogRecord } from '../helpers/trackingRecords';
import type { Plan, Supplement } from '../types/api.generated';
import { useCheckIns } from './useCheckIns';
import { useDailyLogs } from './useDailyLogs';
import type { DerivedQuery } from './useMergedQuery';
import { usePlan } from './usePlan';
import { useSupplements } from './useSupplements';
import { useSyncActions } from './useSyncQueue';
import { useTrends } from './useTrends';

export interface TodayData {
  plan: Plan;
  history: CheckInHistory;
  supplements: Supplement[];
  logs: LogRecord[];
  highlight: string | null;
}

/** Combines the queries that Today needs. It does not wait for the trends. */
export function useTodayData(): DerivedQuery<TodayData> {
  const { sendQueue } = useSyncActions();
  const trendQuery = useTrends();
  const queries = [
    usePlan(),
    useCheckIns(),
    useSupplements(),
    useDailyLogs(),
  ] as const;
  const [
    { data: plan },
    { data: history },
    { data: supplements },
    { data: logs },
  ] = queries;
  const highlight = trendQuery.data?.highlight ?? null;
  const emptyQueries = queries.filter(query => query.data === undefined);

  return {
    data: plan &&
      history &&
      supplements &&
      logs && { plan, history, supplements, logs, highlight },
    error: emptyQueries.find(query => query.error !== null)?.error ?? null,
    isPaused: emptyQueries.some(query => query.isPaused),
    refetch: () =>
      Promise.all([
        sendQueue(),
        ...[...queries, trendQuery].map(query => query.refetch()),
      ]),
  };
}
