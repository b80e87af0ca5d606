import type { IsoDate } from '../helpers/dates';
import type { Trends, WeekPage } from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchTrends(signal: AbortSignal): Promise<Trends> {
  const response = await apiClient.get<Trends>('/trends', { signal });
  return response.data;
}

export async function fetchWeekPage(
  beforeDate: IsoDate | null,
  signal: AbortSignal,
): Promise<WeekPage> {
  const response = await apiClient.get<WeekPage>('/trends/weeks', {
    params: { beforeDate },
    signal,
  });
  return response.data;
}
