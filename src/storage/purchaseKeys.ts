import type { StorageKey } from './encryptedStorage';

/** The account that made, or is making, the latest purchase on this device. */
export const PURCHASER_ID_KEY: StorageKey<string | null> = {
  name: 'device/purchaserId',
  defaultValue: null,
};

/** The receipt of an explicit purchase or restore, until the server accepts or rejects it. */
export function getPendingReceiptKey(
  accountId: string,
): StorageKey<string | null> {
  return { name: `account/${accountId}/pendingReceipt`, defaultValue: null };
}
