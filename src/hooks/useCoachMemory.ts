import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { clearCoachMemory, fetchCoachMemory } from '../services/coach.service';
import type { CoachMemory } from '../types/api.generated';

export function useCoachMemory(): UseQueryResult<CoachMemory> {
  return useQuery({
    queryKey: QUERY_KEYS.coachMemory,
    queryFn: ({ signal }) => fetchCoachMemory(signal),
    // The server rewrites the note in the background.
    staleTime: 0,
  });
}

export function useClearCoachMemory(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: clearCoachMemory,
    onSuccess: async () => {
      await queryClient.cancelQueries({ queryKey: QUERY_KEYS.coachMemory });
      queryClient.setQueryData<CoachMemory>(QUERY_KEYS.coachMemory, {
        note: null,
      });
    },
  });
}
