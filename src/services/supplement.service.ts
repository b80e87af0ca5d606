import type {
  CautionCheck,
  Supplement,
  SupplementList,
  SupplementWriteInput,
} from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchSupplements(
  signal: AbortSignal,
): Promise<Supplement[]> {
  const response = await apiClient.get<SupplementList>('/supplements', {
    signal,
  });
  return response.data.supplements;
}

export async function saveSupplement(
  id: string,
  write: SupplementWriteInput,
): Promise<Supplement> {
  const response = await apiClient.put<Supplement>(`/supplements/${id}`, write);
  return response.data;
}

export async function deleteSupplement(id: string): Promise<void> {
  await apiClient.delete(`/supplements/${id}`);
}

export async function fetchCautionCheck(
  name: string,
  signal: AbortSignal,
): Promise<CautionCheck> {
  const response = await apiClient.post<CautionCheck>(
    '/supplements/caution-check',
    { name },
    { signal },
  );
  return response.data;
}
