import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { QUERY_KEYS } from '../constants/queryKeys';
import { usePlatform, useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { hasErrorCode } from '../services/apiError';
import { submitReceipt } from '../services/entitlement.service';
import {
  getPendingReceiptKey,
  PURCHASER_ID_KEY,
} from '../storage/purchaseKeys';
import type { Entitlement } from '../types/api.generated';
import { useEntitlement, usePendingReceipt } from './useEntitlement';
import { useIsOnline } from './useIsOnline';
import { useStoredValue } from './useStoredValue';

const RETRY_DELAY_MS = 5000;
const RECOVERY_QUERY_KEY = ['purchaseRecovery'];

/** Shared by every mutation that obtains or submits a receipt. */
export const CHECKOUT_MUTATION_KEY = ['checkout'];

export const REJECTED_RECEIPT_MESSAGE =
  'The store could not confirm your purchase. If you were charged, use Restore instead of paying again.';

export type ConfirmationOutcome =
  'confirmed' | 'inactive' | 'rejected' | 'pending';

function cacheActiveEntitlement(
  queryClient: QueryClient,
  entitlement: Entitlement,
): void {
  if (entitlement.active) {
    queryClient.setQueryData(QUERY_KEYS.entitlement, entitlement);
    // Also cancels an entitlement request that started before the purchase.
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== RECOVERY_QUERY_KEY[0],
    });
  }
}

/** Submits the pending receipt, which stays stored until the server gives a final answer. */
export function useReceiptConfirmation(): UseMutationResult<
  ConfirmationOutcome,
  Error,
  string
> {
  const queryClient = useQueryClient();
  const { storage, platform } = useRuntime();
  const { accountId } = useSession();
  const showToast = useToast();

  async function confirmReceipt(receipt: string): Promise<ConfirmationOutcome> {
    try {
      const entitlement = await submitReceipt({ receipt, canTransfer: true });
      cacheActiveEntitlement(queryClient, entitlement);
      return entitlement.active ? 'confirmed' : 'inactive';
    } catch (error) {
      return hasErrorCode(error, 'receipt_invalid') ? 'rejected' : 'pending';
    }
  }

  return useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    mutationFn: confirmReceipt,
    async onSuccess(outcome) {
      if (outcome === 'confirmed') {
        platform.haptics.playFeedback('success');
        showToast('Your subscription is active');
      }
      if (outcome !== 'pending') {
        await storage.setValue(getPendingReceiptKey(accountId), null);
      }
    },
  });
}

/** Uses a timer: React Query's mutation retries outlive the session, and would send the next account's token. */
function usePendingReceiptRetry(isCheckoutRunning: boolean): void {
  const receipt = usePendingReceipt();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const {
    mutate: confirmReceipt,
    data: outcome,
    submittedAt,
  } = useReceiptConfirmation();

  useEffect(() => {
    if (receipt === null || !isOnline || isCheckoutRunning) {
      return;
    }
    const timeoutId = setTimeout(() => confirmReceipt(receipt), RETRY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [receipt, isOnline, isCheckoutRunning, submittedAt, confirmReceipt]);

  useEffect(() => {
    if (outcome === 'rejected') {
      showToast(REJECTED_RECEIPT_MESSAGE, 'error');
    }
  }, [outcome, showToast]);
}

/**
 * Submits a purchase that completed while the app was closed, on launch, resume and reconnect.
 * It runs only for the account that started the purchase, and never transfers.
 */
function usePurchaseRecovery(isCheckoutRunning: boolean): void {
  const queryClient = useQueryClient();
  const { billing } = usePlatform();
  const { accountId } = useSession();
  const isPurchaser = useStoredValue(PURCHASER_ID_KEY) === accountId;
  const isInactive = useEntitlement().data?.active === false;
  const hasPendingReceipt = usePendingReceipt() !== null;

  useQuery({
    queryKey: RECOVERY_QUERY_KEY,
    async queryFn({ signal }) {
      const purchase = await billing.getEntitlement();
      if (purchase !== null) {
        cacheActiveEntitlement(
          queryClient,
          await submitReceipt({ receipt: purchase.receipt }, signal),
        );
      }
      return null;
    },
    enabled:
      isPurchaser && isInactive && !hasPendingReceipt && !isCheckoutRunning,
    meta: { isMemoryOnly: true },
  });
}

export function useReceiptSync(): void {
  const isCheckoutRunning =
    useIsMutating({ mutationKey: CHECKOUT_MUTATION_KEY }) > 0;
  usePendingReceiptRetry(isCheckoutRunning);
  usePurchaseRecovery(isCheckoutRunning);
}
