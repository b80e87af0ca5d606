import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { useSession } from '../context/SessionContext';
import { isEntitlementStale } from '../helpers/entitlementCache';
import { fetchEntitlement } from '../services/entitlement.service';
import { getPendingReceiptKey } from '../storage/purchaseKeys';
import type { Entitlement } from '../types/api.generated';
import { useClockValue } from './useClockValue';
import { useIsOnline } from './useIsOnline';
import { useStoredValue } from './useStoredValue';

const CLOCK_POLL_INTERVAL_MS = 5000;
const REVALIDATION_INTERVAL_MS = 15_000;

/**
 * - `pending`: the store issued a receipt that the server has not confirmed yet.
 * - `unverified`: the cached entitlement is stale and the server cannot be reached.
 */
export type SubscriptionStatus =
  'active' | 'free' | 'expired' | 'pending' | 'unverified';

/** The server's last answer. Access decisions use `useSubscriptionStatus`, which applies the cache limit. */
export function useEntitlement(): UseQueryResult<Entitlement> {
  return useQuery({
    queryKey: QUERY_KEYS.entitlement,
    queryFn: ({ signal }) => fetchEntitlement(signal),
  });
}

export function usePendingReceipt(): string | null {
  return useStoredValue(getPendingReceiptKey(useSession().accountId));
}

/** Revalidates a stale `entitlement`. Online, it stays trusted until the first attempt fails. */
function useIsUnverified(entitlement: Entitlement | undefined): boolean {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isStale = useClockValue(
    now => entitlement !== undefined && isEntitlementStale(entitlement, now),
    CLOCK_POLL_INTERVAL_MS,
  );

  // A query for each `checkedAt`, so failures from before the cache went stale do not count.
  const { errorUpdateCount } = useQuery({
    queryKey: [...QUERY_KEYS.entitlement, entitlement?.checkedAt],
    queryFn: async ({ signal }) =>
      queryClient.setQueryData(
        QUERY_KEYS.entitlement,
        await fetchEntitlement(signal),
      ),
    enabled: isStale,
    networkMode: 'always',
    refetchOnReconnect: true,
    refetchInterval: REVALIDATION_INTERVAL_MS,
    meta: { isMemoryOnly: true },
  });

  return isStale && (!isOnline || errorUpdateCount > 0);
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const { data: entitlement } = useEntitlement();
  const isUnverified = useIsUnverified(entitlement);
  const pendingReceipt = usePendingReceipt();

  if (entitlement?.active) {
    return isUnverified ? 'unverified' : 'active';
  }
  if (pendingReceipt !== null) {
    return 'pending';
  }
  return entitlement?.productId ? 'expired' : 'free';
}

export function useIsSubscribed(): boolean {
  return useSubscriptionStatus() === 'active';
}

/** Whether the user may have paid already, and so must not be offered a purchase. */
export function isAwaitingServer(
  status: SubscriptionStatus,
): status is 'pending' | 'unverified' {
  return status === 'pending' || status === 'unverified';
}
