export interface VerifiedPurchase {
  /** The store's identifier of the subscription, constant across renewals. */
  purchaseId: string;
  productId: string;
  /** The start of the current uninterrupted run of billing periods. */
  startedAt: Date;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /**
   * Returns the store's current record of the purchase, or null when `receipt` is
   * invalid or revoked. Rejects when the store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}

/** The production verifier until store billing is bound (docs/deployment.md). */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};
