import type { IsoDate } from '../helpers/dates';
import type {
  CheckIn,
  CheckInList,
  CheckInWriteInput,
} from '../types/api.generated';
import { apiClient } from './apiClient';

/** `range.endDate` defaults to tomorrow. */
export async function fetchCheckIns(
  range: { startDate: IsoDate; endDate?: IsoDate },
  signal: AbortSignal,
): Promise<CheckInList> {
  const response = await apiClient.get<CheckInList>('/checkins', {
    params: range,
    signal,
  });
  return response.data;
}

export async function saveCheckIn(write: CheckInWriteInput): Promise<CheckIn> {
  const response = await apiClient.post<CheckIn>('/checkins', write);
  return response.data;
}
