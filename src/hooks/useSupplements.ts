import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import {
  deleteSupplement,
  fetchCautionCheck,
  fetchSupplements,
  saveSupplement,
} from '../services/supplement.service';
import type {
  CautionCheck,
  Supplement,
  SupplementWriteInput,
} from '../types/api.generated';
import { useIsSubscribed } from './useEntitlement';

/** The active entries, and the ended ones that were still expected yesterday. */
export function useSupplements(): UseQueryResult<Supplement[]> {
  return useQuery({
    queryKey: QUERY_KEYS.supplements,
    queryFn: ({ signal }) => fetchSupplements(signal),
    enabled: useIsSubscribed(),
  });
}

export function useCautionCheck(name: string): UseQueryResult<CautionCheck> {
  return useQuery({
    queryKey: [...QUERY_KEYS.supplements, 'cautionCheck', name],
    queryFn: ({ signal }) => fetchCautionCheck(name, signal),
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

/** Shows a change at once, then refetches everything that depends on the entries. */
function updateCachedSupplements(
  queryClient: QueryClient,
  computeList: (supplements: Supplement[]) => Supplement[],
): void {
  queryClient.setQueryData<Supplement[]>(
    QUERY_KEYS.supplements,
    supplements => supplements && computeList(supplements),
  );
  for (const queryKey of [
    QUERY_KEYS.supplements,
    QUERY_KEYS.plan,
    QUERY_KEYS.trends,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function useSaveSupplement(
  id: string,
): UseMutationResult<Supplement, Error, SupplementWriteInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write => saveSupplement(id, write),
    onSuccess: saved =>
      updateCachedSupplements(queryClient, supplements =>
        supplements.some(entry => entry.id === id)
          ? supplements.map(entry => (entry.id === id ? saved : entry))
          : [...supplements, saved],
      ),
  });
}

export function useDeleteSupplement(
  id: string,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteSupplement(id),
    onSuccess: () =>
      updateCachedSupplements(queryClient, supplements =>
        supplements.filter(entry => entry.id !== id),
      ),
  });
}
