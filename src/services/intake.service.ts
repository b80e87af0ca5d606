import type { SavedIntake } from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchCurrentIntake(
  signal: AbortSignal,
): Promise<SavedIntake> {
  const response = await apiClient.get<SavedIntake>('/intakes/current', {
    signal,
  });
  return response.data;
}
