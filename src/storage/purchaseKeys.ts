import type { StorageKey } from './encryptedStorage';

/** The account that last opened the store's payment sheet on this device. */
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
