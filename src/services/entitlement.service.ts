import type {
  Entitlement,
  ReceiptSubmissionInput,
} from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchEntitlement(
  signal: AbortSignal,
): Promise<Entitlement> {
  const response = await apiClient.get<Entitlement>('/entitlement', { signal });
  return response.data;
}

export async function submitReceipt(
  submission: ReceiptSubmissionInput,
  signal?: AbortSignal,
): Promise<Entitlement> {
  const response = await apiClient.post<Entitlement>(
    '/entitlement',
    submission,
    { signal },
  );
  return response.data;
}
