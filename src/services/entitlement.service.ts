import type { Entitlement } from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchEntitlement(
  signal: AbortSignal,
): Promise<Entitlement> {
  const response = await apiClient.get<Entitlement>('/entitlement', { signal });
  return response.data;
}
