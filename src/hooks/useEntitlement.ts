import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { fetchEntitlement } from '../services/entitlement.service';
import type { Entitlement } from '../types/api.generated';

export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({
    queryKey: QUERY_KEYS.entitlement,
    queryFn: ({ signal }) => fetchEntitlement(signal),
  });
}

export function useIsSubscribed(): boolean {
  return useEntitlement().data?.active ?? false;
}
