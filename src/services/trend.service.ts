import type { DateRange } from '../helpers/dateRanges';
import type { IsoDate } from '../helpers/dates';
import type { CheckInList, Trends, WeekPage } from '../types/api.generated';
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

export async function fetchCheckInRange(
  range: DateRange,
  signal: AbortSignal,
): Promise<CheckInList> {
  const response = await apiClient.get<CheckInList>('/checkins', {
    params: range,
    signal,
  });
  return response.data;
}
