import type {
  FoodCheckRequestInput,
  FoodCheckResponse,
  FoodExamples,
  FoodMarkingUpdateInput,
  FoodSummary,
  RecentFood,
} from '../types/api.generated';
import { apiClient, MODEL_REQUEST_TIMEOUT_MS } from './apiClient';

export async function fetchFoodExamples(
  signal: AbortSignal,
): Promise<FoodExamples> {
  const response = await apiClient.get<FoodExamples>('/foods/examples', {
    signal,
  });
  return response.data;
}

export async function fetchRecentFoods(
  signal: AbortSignal,
): Promise<RecentFood[]> {
  const response = await apiClient.get<RecentFood[]>('/foods/recent', {
    signal,
  });
  return response.data;
}

export async function fetchFoodSuggestions(
  food: string,
  signal: AbortSignal,
): Promise<FoodSummary[]> {
  const response = await apiClient.post<FoodSummary[]>(
    '/foods/suggestions',
    { food },
    { signal },
  );
  return response.data;
}

export async function checkFood(
  request: FoodCheckRequestInput,
  signal: AbortSignal,
): Promise<FoodCheckResponse> {
  const response = await apiClient.post<FoodCheckResponse>(
    '/foods/check',
    request,
    { signal, timeout: MODEL_REQUEST_TIMEOUT_MS },
  );
  return response.data;
}

export async function saveFoodMarking(
  update: FoodMarkingUpdateInput,
): Promise<void> {
  await apiClient.put('/foods/marking', update);
}
