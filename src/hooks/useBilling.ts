import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../constants/queryKeys';
import { usePlatform, useRuntime } from '../context/RuntimeContext';
import { useSession } from '../context/SessionContext';
import type { BillingPackage, StorePurchase } from '../platform/billing';
import {
  getPendingReceiptKey,
  PURCHASER_ID_KEY,
} from '../storage/purchaseKeys';
import {
  CHECKOUT_MUTATION_KEY,
  useReceiptConfirmation,
  type ConfirmationOutcome,
} from './useReceiptSync';

type CheckoutRequest =
  { kind: 'purchase'; packageId: string } | { kind: 'restore' };

export type CheckoutOutcome =
  ConfirmationOutcome | 'canceled' | 'purchaseFailed' | 'restoreFailed';

export function useBillingPackages(): UseQueryResult<BillingPackage[]> {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: QUERY_KEYS.billingPackages,
    queryFn: () => billing.getPackages(),
    meta: { isMemoryOnly: true },
  });
}

/** Runs a purchase or a restore, from the store's sheet to the server's first answer. */
export function useCheckout(): UseMutationResult<
  CheckoutOutcome,
  Error,
  CheckoutRequest
> {
  const { storage, platform } = useRuntime();
  const { accountId } = useSession();
  const { mutateAsync: confirmReceipt } = useReceiptConfirmation();

  async function confirmPurchase({
    receipt,
  }: StorePurchase): Promise<CheckoutOutcome> {
    await storage.setValue(getPendingReceiptKey(accountId), receipt);
    return confirmReceipt(receipt);
  }

  async function purchasePackage(packageId: string): Promise<CheckoutOutcome> {
    const previousPurchaserId = storage.getValue(PURCHASER_ID_KEY);
    await storage.setValue(PURCHASER_ID_KEY, accountId);
    const result = await platform.billing.purchase(packageId).then(
      purchase => purchase ?? ('canceled' as const),
      () => 'purchaseFailed' as const,
    );
    if (typeof result === 'string') {
      await storage.setValue(PURCHASER_ID_KEY, previousPurchaserId);
      return result;
    }
    return confirmPurchase(result);
  }

  function restorePurchase(): Promise<CheckoutOutcome> {
    return platform.billing.restore().then(
      purchase => (purchase === null ? 'inactive' : confirmPurchase(purchase)),
      () => 'restoreFailed',
    );
  }

  return useMutation({
    mutationKey: CHECKOUT_MUTATION_KEY,
    mutationFn: request =>
      request.kind === 'purchase'
        ? purchasePackage(request.packageId)
        : restorePurchase(),
  });
}
