import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { fetchCurrentIntake } from '../services/intake.service';
import type { SavedIntake } from '../types/api.generated';

export function useCurrentIntake(): UseQueryResult<SavedIntake> {
  return useQuery({
    queryKey: QUERY_KEYS.intake,
    queryFn: ({ signal }) => fetchCurrentIntake(signal),
  });
}
