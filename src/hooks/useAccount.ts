import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { fetchAccount } from '../services/account.service';
import type { Account } from '../types/api.generated';

export function useAccount(): UseQueryResult<Account> {
  return useQuery({
    queryKey: QUERY_KEYS.account,
    queryFn: ({ signal }) => fetchAccount(signal),
  });
}
