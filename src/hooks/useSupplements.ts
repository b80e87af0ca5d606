import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { fetchSupplements } from '../services/supplement.service';
import type { Supplement } from '../types/api.generated';
import { useIsSubscribed } from './useEntitlement';

/** The active entries, and the ended ones that were still expected yesterday. */
export function useSupplements(): UseQueryResult<Supplement[]> {
  return useQuery({
    queryKey: QUERY_KEYS.supplements,
    queryFn: ({ signal }) => fetchSupplements(signal),
    enabled: useIsSubscribed(),
  });
}
