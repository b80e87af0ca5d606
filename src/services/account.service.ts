import type { Account, AccountUpdateInput } from '../types/api.generated';
import { apiClient } from './apiClient';

export async function fetchAccount(signal: AbortSignal): Promise<Account> {
  const response = await apiClient.get<Account>('/account', { signal });
  return response.data;
}

export async function updateAccount(
  update: AccountUpdateInput,
): Promise<Account> {
  const response = await apiClient.patch<Account>('/account', update);
  return response.data;
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}
