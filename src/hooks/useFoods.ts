import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import {
  checkFood,
  fetchFoodExamples,
  fetchFoodSuggestions,
  fetchRecentFoods,
  saveFoodMarking,
} from '../services/food.service';
import type {
  FoodCheckRequestInput,
  FoodCheckResponse,
  FoodExamples,
  FoodMarkingUpdateInput,
  FoodSummary,
  RecentFood,
} from '../types/api.generated';
import { useDebouncedValue } from './useDebouncedValue';

const SUGGESTION_DELAY_MS = 150;
const RECENT_FOODS_QUERY_KEY = [...QUERY_KEYS.foods, 'recent'];
const FOOD_CHECK_QUERY_KEY = [...QUERY_KEYS.foods, 'check'];

/** Results of a search stay for a minute, in memory only, and are not repeated in the background. */
const SEARCH_QUERY_OPTIONS = {
  gcTime: 60_000,
  meta: { isMemoryOnly: true },
  retry: false,
  refetchOnWindowFocus: false,
  refetchOnReconnect: false,
};

export function useFoodExamples(): UseQueryResult<FoodExamples> {
  return useQuery({
    queryKey: [...QUERY_KEYS.foods, 'examples'],
    queryFn: ({ signal }) => fetchFoodExamples(signal),
  });
}

export function useRecentFoods(): UseQueryResult<RecentFood[]> {
  return useQuery({
    queryKey: RECENT_FOODS_QUERY_KEY,
    queryFn: ({ signal }) => fetchRecentFoods(signal),
  });
}

export function useFoodSuggestions(
  foodName: string,
): UseQueryResult<FoodSummary[]> {
  const debouncedName = useDebouncedValue(foodName, SUGGESTION_DELAY_MS);
  return useQuery({
    ...SEARCH_QUERY_OPTIONS,
    queryKey: [...QUERY_KEYS.foods, 'suggestions', debouncedName],
    queryFn: ({ signal }) => fetchFoodSuggestions(debouncedName, signal),
    placeholderData: keepPreviousData,
  });
}

export function useFoodCheck(
  request: FoodCheckRequestInput,
): UseQueryResult<FoodCheckResponse> {
  return useQuery({
    ...SEARCH_QUERY_OPTIONS,
    queryKey: [...FOOD_CHECK_QUERY_KEY, request],
    queryFn: async ({ client, signal }) => {
      const response = await checkFood(request, signal);
      void client.invalidateQueries({ queryKey: RECENT_FOODS_QUERY_KEY });
      return response;
    },
    staleTime: 0,
  });
}

export function useFoodMarking(): UseMutationResult<
  void,
  Error,
  FoodMarkingUpdateInput
> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveFoodMarking,
    // A shared scope sends quick successive markings in order.
    scope: { id: 'foodMarking' },
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: FOOD_CHECK_QUERY_KEY }),
  });
}
