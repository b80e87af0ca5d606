import type {
  DailyLogList,
  HabitLogSyncResponse,
  HabitLogWriteInput,
  SupplementLogSyncResponse,
  SupplementLogWriteInput,
} from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchDailyLogs(
  signal: AbortSignal,
): Promise<DailyLogList> {
  const response = await apiClient.get<DailyLogList>('/daily-logs', { signal });
  return response.data;
}

export async function syncSupplementLogs(
  items: SupplementLogWriteInput[],
): Promise<SupplementLogSyncResponse> {
  const response = await apiClient.post<SupplementLogSyncResponse>(
    '/supplement-logs/sync',
    { items },
  );
  return response.data;
}

export async function syncHabitLogs(
  items: HabitLogWriteInput[],
): Promise<HabitLogSyncResponse> {
  const response = await apiClient.post<HabitLogSyncResponse>(
    '/habit-logs/sync',
    { items },
  );
  return response.data;
}
