import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { fetchStarterQuestions } from '../services/coach.service';
import type { StarterQuestion } from '../types/api.generated';

export function useStarterQuestions(): UseQueryResult<StarterQuestion[]> {
  return useQuery({
    queryKey: QUERY_KEYS.starterQuestions,
    queryFn: ({ signal }) => fetchStarterQuestions(signal),
  });
}
