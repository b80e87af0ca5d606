import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import type { IsoDate } from '../helpers/dates';
import { fetchTrends, fetchWeekPage } from '../services/trend.service';
import type { Trends, WeekPage } from '../types/api.generated';

export function useTrends(): UseQueryResult<Trends> {
  return useQuery({
    queryKey: QUERY_KEYS.trends,
    queryFn: ({ signal }) => fetchTrends(signal),
  });
}

export function useWeekPages(): UseInfiniteQueryResult<InfiniteData<WeekPage>> {
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.trends, 'weeks'],
    queryFn: ({ pageParam, signal }) => fetchWeekPage(pageParam, signal),
    initialPageParam: null as IsoDate | null,
    getNextPageParam: page => page.nextBeforeDate,
  });
}
